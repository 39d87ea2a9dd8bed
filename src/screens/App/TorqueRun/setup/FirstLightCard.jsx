import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@components/atoms/Button';
import { Row } from '@components/atoms/Row';
import { Text } from '@components/atoms/Text';
import { FormCard } from '@components/molecules/FormCard';
import { LoadingState } from '@components/molecules/LoadingState';
import { Notice } from '@components/molecules/Notice';
import { SearchField } from '@components/molecules/SearchField';
import { selectBestMatches } from '@domain/map/lightOrder';
import { findNearestLights } from '@domain/map/nearestLights';
import { useFormat } from '@hooks/useFormat';
import { useLightSearch } from '@hooks/useLightSearch';
import { useOwnPosition } from '@hooks/useOwnPosition';
import { joinParts } from '@i18n/joinParts';

const SUGGESTION_COUNT = 3;

const styles = StyleSheet.create({ button: { flex: 1 } });

function Suggestion({ light, caption, onChoose }) {
  return (
    <Button
      variant="outline"
      size="compact"
      label={joinParts(light.code, caption)}
      onPress={() => onChoose(light)}
    />
  );
}

function NearestSuggestions({ lights, onChoose }) {
  const { t } = useTranslation('torqueRun', { keyPrefix: 'setup' });
  const { formatDistance } = useFormat();
  const { status, position, requestPosition } = useOwnPosition();
  useEffect(() => {
    if (status === 'off') requestPosition();
  }, [status, requestPosition]);

  if (status === 'denied') return <Notice tone="neutral" message={t('noLocation')} />;
  if (!position) return <LoadingState message={t('locating')} />;
  return (
    <>
      <Text color="textSecondary">
        {t('checkTag', { accuracy: formatDistance(position.accuracyMetres) })}
      </Text>
      {findNearestLights(lights, position, SUGGESTION_COUNT).map(({ light, distanceMetres }) => (
        <Suggestion
          key={light.id}
          light={light}
          caption={formatDistance(distanceMetres)}
          onChoose={onChoose}
        />
      ))}
    </>
  );
}

function SearchSuggestions({ lights, onChoose }) {
  const { t } = useTranslation('map', { keyPrefix: 'search' });
  const { searchText, setSearchText, matches } = useLightSearch(lights);
  return (
    <>
      <SearchField autoFocus label={t('label')} value={searchText} onChangeText={setSearchText} />
      {matches.length === 0 && <Text color="textSecondary">{t('noMatch')}</Text>}
      {selectBestMatches(matches, SUGGESTION_COUNT).map((light) => (
        <Suggestion key={light.id} light={light} onChoose={onChoose} />
      ))}
    </>
  );
}

const SUGGESTION_LISTS = { nearest: NearestSuggestions, search: SearchSuggestions };

export function FirstLightCard({ route }) {
  const { t } = useTranslation('torqueRun', { keyPrefix: 'setup' });
  const [openList, setOpenList] = useState(null);
  const Suggestions = SUGGESTION_LISTS[openList];
  const { lights, startIndex, isReversed } = route;
  const toggleList = (name) => setOpenList(name === openList ? null : name);
  const buttons = [
    { icon: 'swap-horizontal', label: t('reverse'), onPress: route.reverseDirection },
    { icon: 'crosshairs-gps', label: t('nearest'), onPress: () => toggleList('nearest') },
    { icon: 'magnify', label: t('choose'), onPress: () => toggleList('search') },
  ];

  function chooseLight(light) {
    route.chooseFirstLight(light);
    setOpenList(null);
  }

  return (
    <FormCard title={t('firstLight')}>
      <View>
        <Text variant="headline" weight="bold">
          {lights[startIndex].code}
        </Text>
        {lights.length > 1 && (
          <Text color="textSecondary">{t('towards', { code: lights.at(isReversed ? 0 : -1).code })}</Text>
        )}
      </View>
      <Row>
        {buttons.map((button) => (
          <Button key={button.icon} variant="outline" size="stacked" style={styles.button} {...button} />
        ))}
      </Row>
      {Suggestions && <Suggestions lights={lights} onChoose={chooseLight} />}
    </FormCard>
  );
}
