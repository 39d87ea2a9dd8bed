import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Row } from '@components/atoms/Row';
import { Text } from '@components/atoms/Text';
import { useTheme } from '@context/ThemeContext';
import { useStyles } from '@hooks/useStyles';

import { FieldError } from './FieldError';
import { createStyles } from './TextField.styles';

/**
 * An outlined input with its `error` underneath. Other props go to the `TextInput`.
 *
 * @param {object} props
 * @param {string} props.label The accessibility label. The caller shows the visible one, usually in a FormCard.
 * @param {string} [props.suffix] A unit shown after the value.
 * @param {import('react').ReactNode} [props.trailingButton]
 */
export function TextField({
  label,
  icon,
  suffix,
  trailingButton,
  error,
  style,
  boxStyle,
  inputStyle,
  ...inputProps
}) {
  const styles = useStyles(createStyles);
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      <Row style={[styles.box, boxStyle, isFocused && styles.focused, error && styles.invalid]}>
        {icon && <Icon name={icon} color={isFocused ? 'primary' : 'textSecondary'} />}
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
          {...inputProps}
        />
        {suffix && (
          <Text variant="subtitle" color="textSecondary" style={styles.suffix}>
            {suffix}
          </Text>
        )}
        {trailingButton}
      </Row>
      <FieldError message={error} />
    </View>
  );
}
