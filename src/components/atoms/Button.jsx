import { ActivityIndicator } from 'react-native';

import { useTheme } from '@context/ThemeContext';
import { useStyles } from '@hooks/useStyles';
import { BAR_FONT_SCALE_LIMIT } from '@themes/tokens';

import { createStyles } from './Button.styles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  danger: 'onDanger',
  outline: 'primary',
  dangerOutline: 'danger',
  text: 'primary',
};

const TEXT_VARIANTS = { main: 'subtitle', compact: 'body', stacked: 'label' };

/**
 * @param {object} props
 * @param {keyof typeof CONTENT_COLORS} [props.variant]
 * @param {keyof typeof TEXT_VARIANTS} [props.size] `stacked` puts the icon above the label.
 * @param {boolean} [props.isBusy] Shows a spinner and ignores presses.
 */
export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'main',
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const color = useTheme().colors[CONTENT_COLORS[variant]];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[size], styles[variant], style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={color} />}
      {!isBusy && icon && <Icon name={icon} size={size === 'main' ? 24 : 20} color={color} />}
      <Text
        variant={TEXT_VARIANTS[size]}
        weight="bold"
        color={color}
        align="center"
        maxFontSizeMultiplier={size === 'stacked' ? BAR_FONT_SCALE_LIMIT : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}
