import { View } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { useStyles } from '@hooks/useStyles';
import { tones } from '@themes/colors';

import { TitleRow } from './TitleRow';

function createStyles({ colors, radius, spacing }) {
  return {
    entry: { flexDirection: 'row', gap: spacing.sm },
    gutter: { alignItems: 'center' },
    dot: { padding: 7, borderRadius: radius.full },
    rail: { flex: 1, width: 2, backgroundColor: colors.divider },
    content: { flex: 1, gap: 2, paddingTop: spacing.xxs, paddingBottom: spacing.md },
  };
}

/** One dot on a timeline's rail. `children` are the lines under the title; `isLast` ends the rail. */
export function TimelineEntry({ icon, tone, title, pill, caption, isLast, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.entry}>
      <View style={styles.gutter}>
        <View style={[styles.dot, { backgroundColor: tones[tone].tint }]}>
          <Icon name={icon} size={18} color={tones[tone].text} />
        </View>
        {!isLast && <View style={styles.rail} />}
      </View>
      <View style={styles.content}>
        <TitleRow title={title} pill={pill} caption={caption} />
        {children}
      </View>
    </View>
  );
}
