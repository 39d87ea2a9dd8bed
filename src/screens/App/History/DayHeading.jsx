import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionHeading } from '@components/molecules/SectionHeading';
import { useFormat } from '@hooks/useFormat';
import { useStyles } from '@hooks/useStyles';

function createStyles({ colors, spacing }) {
  // Opaque, because the heading sticks to the top while entries scroll under it.
  return {
    row: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, backgroundColor: colors.page },
  };
}

export function DayHeading({ day, entryCount, isPartial }) {
  const { t } = useTranslation('airportHistory');
  const styles = useStyles(createStyles);
  const title = useFormat().formatDay(day);
  const caption = t(isPartial ? 'minimumRecordCount' : 'recordCount', { count: entryCount });
  return (
    <View style={styles.row}>
      <SectionHeading icon="calendar" title={title} caption={caption} />
    </View>
  );
}
