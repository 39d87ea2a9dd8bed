import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@components/atoms/Text';
import { countLights } from '@domain/map/views';
import { useFormat } from '@hooks/useFormat';
import { mapColors } from '@themes/map';
import { BAR_FONT_SCALE_LIMIT, radius, spacing } from '@themes/tokens';

import { useIsNarrowScreen } from './useIsNarrowScreen';

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: mapColors.outline,
    borderRadius: radius.control,
    backgroundColor: mapColors.ground,
  },
  entry: { flexGrow: 1, paddingHorizontal: spacing.xs },
  wrappable: { flexShrink: 1 },
  divided: { borderLeftWidth: 1, borderLeftColor: mapColors.outline },
  count: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 10, height: 10, borderRadius: radius.full },
  ringed: { width: 14, height: 14, borderWidth: 2, borderColor: mapColors.ring },
  warning: { borderColor: mapColors.warningRing },
});

function LegendEntry({ view, category, count, isFirst }) {
  const { t } = useTranslation('map');
  const { formatNumber } = useFormat();
  const countVariant = useIsNarrowScreen() ? 'label' : 'subtitle';
  const label = t(`legend.${view.name}.${category}`);
  const isWarning = category === 'warning';
  const dotStyle = [
    styles.dot,
    (isWarning || view.workCategories.includes(category)) && styles.ringed,
    isWarning ? styles.warning : { backgroundColor: mapColors.dots[view.name][category] },
  ];
  return (
    <View
      accessible
      role="listitem"
      aria-label={t('legend.entry', { label, count })}
      style={[styles.entry, !isFirst && styles.divided, label.includes(' ') && styles.wrappable]}
    >
      <View style={styles.count}>
        <View style={dotStyle} />
        <Text variant={countVariant} weight="bold" color={mapColors.text} allowFontScaling={false}>
          {formatNumber(count)}
        </Text>
      </View>
      <Text variant="caption" color={mapColors.text} maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
        {label}
      </Text>
    </View>
  );
}

/** Shows each colour of `view` with the number of `lights` that have it. */
export function Legend({ lights, view }) {
  const counts = useMemo(() => countLights(lights, view), [lights, view]);
  return (
    <View role="list" testID="map-legend" style={styles.strip}>
      {Object.entries(counts).map(([category, count], index) => (
        <LegendEntry key={category} view={view} category={category} count={count} isFirst={index === 0} />
      ))}
    </View>
  );
}
