import { useNavigation, useRoute } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@components/atoms/Button';
import { FormCard } from '@components/molecules/FormCard';
import { TextField } from '@components/molecules/TextField';
import { CameraPermissionGate } from '@components/organisms/CameraPermissionGate';
import { Viewfinder } from '@components/organisms/Viewfinder';
import { useAdapters } from '@context/AdaptersContext';
import { findLightsByTag } from '@domain/lightTag';
import { useKeyboardDidShow } from '@hooks/useKeyboardDidShow';
import { LoadedAirport } from '@screens/App/LoadedAirport';
import { Screen } from '@screens/Screen';
import { spacing } from '@themes/tokens';

import { TagMatches } from './TagMatches';

const styles = StyleSheet.create({ result: { gap: spacing.sm } });

function TagScanner({ airport, lights }) {
  const { t } = useTranslation('scanTag');
  const navigation = useNavigation();
  const { detailTab } = useRoute().params;
  const { haptics } = useAdapters();
  const [typedText, setTypedText] = useState('');
  const [result, setResult] = useState(null);
  const scrollRef = useRef(null);
  useKeyboardDidShow(() => scrollRef.current.scrollToEnd());

  function openLight(light) {
    // The scanner keeps running during the transition.
    if (!navigation.isFocused()) return;
    navigation.replace('LightDetail', { airportId: airport.id, lightId: light.id, screen: detailTab });
  }

  function lookUpTag(text) {
    const matches = findLightsByTag(lights, text);
    Keyboard.dismiss();
    if (matches.isExact && matches.lights.length === 1) {
      haptics.notifySuccess();
      openLight(matches.lights[0]);
    } else {
      haptics.notifyWarning();
      setResult({ ...matches, text: text.trim() });
    }
  }

  function scrollToResult(event) {
    scrollRef.current.scrollTo({ y: event.nativeEvent.layout.y - spacing.sm });
  }

  const findTypedTag = () => lookUpTag(typedText);

  return (
    <Screen
      title={t('title')}
      subtitle={airport.name}
      scrollRef={scrollRef}
      footer={<Button icon="magnify" label={t('find')} onPress={findTypedTag} />}
    >
      <CameraPermissionGate purpose={t('cameraPurpose')}>
        <Viewfinder codeType="any" caption={t('aim')} onScan={lookUpTag} />
      </CameraPermissionGate>
      {result?.text ? (
        <View key={result.text} onLayout={scrollToResult} style={styles.result}>
          <TagMatches {...result} onChoose={openLight} />
        </View>
      ) : null}
      <FormCard title={t('label')}>
        <TextField
          label={t('label')}
          value={typedText}
          error={result?.text === '' && typedText.trim() === '' ? t('required') : undefined}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="search"
          onChangeText={setTypedText}
          onSubmitEditing={findTypedTag}
        />
      </FormCard>
    </Screen>
  );
}

export function ScanTagScreen() {
  const { t } = useTranslation('scanTag');
  return <LoadedAirport title={t('title')} Content={TagScanner} />;
}
