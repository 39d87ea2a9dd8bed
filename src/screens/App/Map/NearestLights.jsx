import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipLabel } from '@components/atoms/Chip';
import { Touchable } from '@components/atoms/Touchable';
import { CardLine } from '@components/molecules/ListCard';
import { findNearestLights, getDistanceMetres } from '@domain/map/nearestLights';
import { useFormat } from '@hooks/useFormat';
import { useOwnPosition } from '@hooks/useOwnPosition';

import { LightChooser } from './LightChooser';

const LISTED_LIGHT_COUNT = 5;
const DIALOG_DISMISS_DELAY_MS = 150;

/** A chip with the distance to the nearest light that passes `filter`. It opens a list to pick one from. */
export function NearestLights({ lights, filter, view, onChoose }) {
  const { t } = useTranslation('map');
  const { formatDistance } = useFormat();
  const { status, position } = useOwnPosition();
  // The list keeps the position at which it was opened, so that its rows do not move under a finger.
  const [listPosition, setListPosition] = useState(null);
  const origin = listPosition ?? position;
  const entries = useMemo(
    () => (origin ? findNearestLights(filter.filterLights(lights), origin, LISTED_LIGHT_COUNT) : []),
    [lights, filter, origin],
  );

  function chooseLight(light) {
    setListPosition(null);
    // `onChoose` may open a dialog, and iOS cannot present one while it dismisses another.
    setTimeout(() => onChoose(light), DIALOG_DISMISS_DELAY_MS);
  }

  if (entries.length === 0) {
    return (
      status === 'searching' && (
        <ChipLabel isSelected icon="crosshairs-question" label={t('nearest.searching')} />
      )
    );
  }
  const label = t('nearest.chip', { distance: formatDistance(entries[0].distanceMetres) });
  return (
    <>
      <Touchable aria-label={label} onPress={() => setListPosition(origin)}>
        <ChipLabel isSelected icon="map-marker-radius-outline" label={label} />
      </Touchable>
      {listPosition && (
        <LightChooser
          title={t('nearest.title')}
          message={t('nearest.message', {
            accuracy: formatDistance(Math.ceil(listPosition.accuracyMetres)),
          })}
          lights={entries.map(({ light }) => light)}
          view={view}
          renderDetail={(light) => (
            <CardLine icon="map-marker-distance" iconColor="primary" color="text" weight="bold">
              {t('nearest.distance', { distance: formatDistance(getDistanceMetres(listPosition, light)) })}
            </CardLine>
          )}
          onChoose={chooseLight}
          onDismiss={() => setListPosition(null)}
        />
      )}
    </>
  );
}
