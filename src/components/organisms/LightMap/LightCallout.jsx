import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Row } from '@components/atoms/Row';
import { Text } from '@components/atoms/Text';
import { useAdapters } from '@context/AdaptersContext';
import { mapColors } from '@themes/map';
import { BAR_FONT_SCALE_LIMIT, radius, sizes, spacing } from '@themes/tokens';

// Diagonally aside, the callout covers neither the halo nor the next light of an upright or level row.
const OFFSET = [-13, -13];

const styles = StyleSheet.create({
  bubble: {
    columnGap: 0,
    maxWidth: 140,
    minHeight: sizes.touchTarget,
    padding: spacing.xxs,
    paddingLeft: spacing.sm,
    borderRadius: radius.card,
    borderBottomRightRadius: 0,
    backgroundColor: mapColors.ring,
  },
  code: { flexShrink: 1, minWidth: 0 },
});

/** Points at `light` with its code. */
export function LightCallout({ light: { code, lon, lat }, onPress }) {
  const { t } = useTranslation('map');
  const { Marker } = useAdapters().map;
  return (
    <Marker position={[lon, lat]} anchor="bottom-right" offset={OFFSET} onPress={onPress}>
      <Row accessible role="button" aria-label={t('openLight', { code })} style={styles.bubble}>
        <Text
          weight="bold"
          color={mapColors.ground}
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          style={styles.code}
        >
          {code}
        </Text>
        <Icon name="chevron-right" color={mapColors.ground} />
      </Row>
    </Marker>
  );
}
