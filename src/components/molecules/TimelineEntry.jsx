import { View } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Touchable } from '@components/atoms/Touchable';
import { useStyles } from '@hooks/useStyles';
import { tones } from '@themes/colors';

import { TitleRow } from './TitleRow';

function createStyles({ colors, radius, spacing }) {
  return {
    entry: { flexDirection: 'row', gap: spacing.sm },
    gutter: { alignItems: 'center' },
    dot: { padding: 7, borderRadius: radius.full },
    rail: { flex: 1, width: 2, backgroundColor: colors.divider },
    content: { flex: 1, paddingTop: spacing.xxs, paddingBottom: spacing.md },
    lines: { gap: 2 },
  };
}

/**
 * One dot on a timeline's rail, which `isLast` ends. `children` are the lines under the title, and `onPress`
 * makes those a button. `footer` lies outside that button, so it can hold controls of its own.
 */
export function TimelineEntry({ icon, tone, isLast, onPress, footer, children, ...titleRowProps }) {
  const styles = useStyles(createStyles);
  const Lines = onPress ? Touchable : View;
  return (
    <View style={styles.entry}>
      <View style={styles.gutter}>
        <View style={[styles.dot, { backgroundColor: tones[tone].tint }]}>
          <Icon name={icon} size={18} color={tones[tone].text} />
        </View>
        {!isLast && <View style={styles.rail} />}
      </View>
      <View style={styles.content}>
        <Lines onPress={onPress} style={styles.lines}>
          <TitleRow {...titleRowProps} />
          {children}
        </Lines>
        {footer}
      </View>
    </View>
  );
}
