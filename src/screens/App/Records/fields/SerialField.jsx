import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { IconButton } from '@components/atoms/IconButton';
import { FormCard } from '@components/molecules/FormCard';
import { TextField } from '@components/molecules/TextField';
import { CameraPermissionGate } from '@components/organisms/CameraPermissionGate';
import { Viewfinder } from '@components/organisms/Viewfinder';
import { useAdapters } from '@context/AdaptersContext';
import { MAX_SERIAL_LENGTH } from '@domain/actions';

import { useFormField } from './useFormField';

/** The new unit's serial number, typed or scanned from its label. */
export function SerialField({ previousSerial }) {
  const { t } = useTranslation('records', { keyPrefix: 'serial' });
  const { haptics } = useAdapters();
  const { value, setValue, error } = useFormField('newSerial', { max: MAX_SERIAL_LENGTH });
  const [isScanning, setIsScanning] = useState(false);

  function toggleScanner() {
    Keyboard.dismiss();
    setIsScanning(!isScanning);
  }

  function handleScan(text) {
    haptics.notifySuccess();
    setValue(text.trim());
    setIsScanning(false);
  }

  return (
    <FormCard title={t('label')} hint={previousSerial ? t('current', { serial: previousSerial }) : undefined}>
      <TextField
        label={t('label')}
        placeholder={t('placeholder')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        value={value}
        error={error}
        onChangeText={setValue}
        trailingButton={
          <IconButton
            icon={isScanning ? 'close' : 'barcode-scan'}
            label={t(isScanning ? 'stopScanning' : 'scan')}
            onPress={toggleScanner}
          />
        }
      />
      {isScanning && (
        <CameraPermissionGate purpose={t('cameraPurpose')}>
          <Viewfinder codeType="any" caption={t('aim')} onScan={handleScan} />
        </CameraPermissionGate>
      )}
    </FormCard>
  );
}
