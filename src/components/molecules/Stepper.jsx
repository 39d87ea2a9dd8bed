import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useStyles } from '@hooks/useStyles';
import { sizes } from '@themes/tokens';

import { createStyles } from './JoinedControl.styles';

const VALUE_CELL_STYLE = { minWidth: sizes.touchTarget };

function StepButton({ icon, label, isEnabled, onPress }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      aria-disabled={!isEnabled}
      onPress={isEnabled ? onPress : undefined}
      style={styles.cell}
    >
      <Icon name={icon} color={isEnabled ? 'primary' : 'divider'} />
    </Touchable>
  );
}

/** Changes the integer `value` by one, within `min` and `max`. `label` is read by screen readers only. */
export function Stepper({ label, value, min, max, onChange }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={label} style={styles.group}>
      <StepButton
        icon="minus"
        label={t('decrease', { label })}
        isEnabled={value > min}
        onPress={() => onChange(value - 1)}
      />
      <View style={[styles.cell, VALUE_CELL_STYLE]}>
        <Text variant="title" weight="bold" aria-live="polite">
          {value}
        </Text>
      </View>
      <StepButton
        icon="plus"
        label={t('increase', { label })}
        isEnabled={value < max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
