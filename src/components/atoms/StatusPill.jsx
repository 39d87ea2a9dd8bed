import { StyleSheet, View } from 'react-native';

import { tones } from '@themes/colors';
import { radius, spacing } from '@themes/tokens';

import { Icon } from './Icon';
import { Text } from './Text';

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radius.sheet,
  },
  label: { flexShrink: 1 },
});

/** @param {{ tone: keyof typeof tones, label: string, icon?: string }} props */
export function StatusPill({ tone, label, icon }) {
  const { text, tint } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="caption" weight="bold" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}
