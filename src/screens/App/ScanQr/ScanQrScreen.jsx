import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@components/atoms/Button';
import { Row } from '@components/atoms/Row';
import { Text } from '@components/atoms/Text';
import { Notice } from '@components/molecules/Notice';
import { CameraPermissionGate } from '@components/organisms/CameraPermissionGate';
import { ConfirmDialog } from '@components/organisms/ConfirmDialog';
import { Viewfinder } from '@components/organisms/Viewfinder';
import { useKeyboardDidShow } from '@hooks/useKeyboardDidShow';
import { useStyles } from '@hooks/useStyles';
import { useDiscardPrompt } from '@screens/App/Records/form/useDiscardPrompt';
import { Screen } from '@screens/Screen';

import { ManualEntry } from './ManualEntry';
import { ServerPrompt } from './ServerPrompt';
import { useAddAirport } from './useAddAirport';

function createStyles({ colors }) {
  return { dividerLine: { flex: 1, height: 1, backgroundColor: colors.divider } };
}

function ScanFailure({ failure, onRetry }) {
  const { t } = useTranslation('scanQr');
  if (!failure.isRetryable)
    return <Notice tone="danger" title={failure.message} message={t('invalidHint')} />;
  return (
    <>
      <Notice tone="danger" message={failure.message} />
      <Button variant="outline" size="compact" icon="refresh" label={t('common:retry')} onPress={onRetry} />
    </>
  );
}

export function ScanQrScreen({ navigation }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation('scanQr');
  const { addAirport, isAdding, isAdded, failure, clearFailure } = useAddAirport();
  const [manualText, setManualText] = useState('');
  const discardPrompt = useDiscardPrompt({ hasUnsavedChanges: manualText.trim() !== '' && !isAdded });
  const scrollRef = useRef(null);
  const manualFailure = failure?.source === 'manual' ? failure : null;

  // This effect must follow the discard prompt's, which would otherwise still block leaving.
  useEffect(() => {
    if (isAdded && navigation.isFocused()) navigation.goBack();
  }, [isAdded, navigation]);

  // The manual entry is last on the page: keep it in view above the keyboard, and when it has an error.
  useKeyboardDidShow(() => scrollRef.current.scrollToEnd());
  useEffect(() => {
    if (manualFailure) scrollRef.current.scrollToEnd();
  }, [manualFailure]);

  function handleChangeText(text) {
    clearFailure();
    setManualText(text);
  }

  const submitButton = (
    <Button
      icon="plus"
      label={t('manual.submit')}
      isBusy={isAdding}
      onPress={() => addAirport({ source: 'manual', text: manualText })}
    />
  );

  return (
    <Screen title={t('title')} subtitle={t('subtitle')} scrollRef={scrollRef} footer={submitButton}>
      <CameraPermissionGate purpose={t('cameraPurpose')}>
        <Viewfinder
          caption={t(isAdding ? 'adding' : 'aim')}
          onScan={(text) => addAirport({ source: 'camera', text })}
        />
      </CameraPermissionGate>
      {failure?.source === 'camera' && <ScanFailure failure={failure} onRetry={() => addAirport(failure)} />}
      <Row>
        <View style={styles.dividerLine} />
        <Text color="textSecondary">{t('or')}</Text>
        <View style={styles.dividerLine} />
      </Row>
      <ManualEntry value={manualText} error={manualFailure?.message} onChangeText={handleChangeText} />
      {failure?.signInServerUrl && <ServerPrompt failure={failure} onSignedIn={() => addAirport(failure)} />}
      {discardPrompt && (
        <ConfirmDialog
          title={t('discard.title')}
          confirmLabel={t('discard.confirm')}
          cancelLabel={t('discard.keep')}
          onConfirm={discardPrompt.confirm}
          onClose={discardPrompt.dismiss}
        />
      )}
    </Screen>
  );
}
