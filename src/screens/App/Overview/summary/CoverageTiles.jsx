import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@components/atoms/Text';
import { useFormat } from '@hooks/useFormat';
import { useMapView } from '@hooks/useMapView';
import { useStyles } from '@hooks/useStyles';
import { mapColors } from '@themes/map';

import { describeCoverage } from './describeSummary';
import { SummaryTile } from './SummaryTile';

const ICONS = { torque: 'wrench', inspection: 'clipboard-check-outline' };
const MIN_TILE_WIDTH = 156;

function createStyles({ radius, spacing }) {
  return {
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    tile: { flexGrow: 1, flexShrink: 1 },
    // The map's dot colours need its dark ground.
    bar: {
      flexDirection: 'row',
      gap: 2,
      height: 12,
      padding: 2,
      borderRadius: radius.full,
      backgroundColor: mapColors.ground,
    },
    segment: { minWidth: 4, borderRadius: radius.full },
  };
}

function CoverageBar({ viewName, counts }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.bar}>
      {Object.entries(counts).map(
        ([category, count]) =>
          count > 0 && (
            <View
              key={category}
              style={[styles.segment, { flex: count, backgroundColor: mapColors.dots[viewName][category] }]}
            />
          ),
      )}
    </View>
  );
}

export function CoverageTiles({ airport, summary }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const { clearFilter, selectView } = useMapView(airport);

  function openMapView(viewName) {
    // A filter would make the map's counts differ from the tile's.
    clearFilter();
    selectView(viewName);
    navigation.navigate('Map', {});
  }

  return (
    <View style={styles.tiles}>
      {describeCoverage({ t, format }, summary).map(
        ({ viewName, counts, title, figure, unit, details, warning, text }) => (
          <SummaryTile
            key={viewName}
            aria-label={text}
            icon={ICONS[viewName]}
            title={title}
            figure={figure}
            unit={unit}
            onPress={() => openMapView(viewName)}
            style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
          >
            <CoverageBar viewName={viewName} counts={counts} />
            <Text variant="label" color="textSecondary">
              {details.join('\n')}
            </Text>
            {warning && (
              <Text variant="label" weight="medium" color="danger">
                {warning}
              </Text>
            )}
          </SummaryTile>
        ),
      )}
    </View>
  );
}
