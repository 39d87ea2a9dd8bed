import { StyleSheet } from 'react-native';

import { spacing } from '@themes/tokens';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1 },
});

export function Checkbox({ label, isChecked, onChange }) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={32}
        color={isChecked ? 'primary' : 'outline'}
      />
      <Text weight="medium" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}
