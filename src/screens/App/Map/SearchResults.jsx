import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@components/atoms/Text';
import { Notice } from '@components/molecules/Notice';
import { selectBestMatches } from '@domain/map/lightOrder';

import { LightCard } from './LightCard';

const MAX_RESULT_COUNT = 10;

/** Lists the best of `matches`. `mapView` is the result of `useMapView`. */
export function SearchResults({ matches, mapView: { view, isFiltered }, onPressLight }) {
  const { t } = useTranslation('map');
  const results = useMemo(() => selectBestMatches(matches, MAX_RESULT_COUNT), [matches]);
  const hiddenCount = matches.length - results.length;
  if (matches.length === 0) {
    const message = t(isFiltered ? 'search.checkFilter' : 'search.checkText');
    return <Notice tone="neutral" icon="magnify" title={t('search.noMatch')} message={message} />;
  }
  return (
    <>
      {results.map((light) => (
        <LightCard key={light.id} light={light} view={view} onPress={onPressLight} />
      ))}
      {hiddenCount > 0 && (
        <Text color="textSecondary" align="center">
          {t('search.more', { count: hiddenCount })}
        </Text>
      )}
    </>
  );
}
