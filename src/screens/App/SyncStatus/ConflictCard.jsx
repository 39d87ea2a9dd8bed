import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@components/atoms/Button';
import { CardLine } from '@components/molecules/ListCard';
import { Notice } from '@components/molecules/Notice';
import { ConfirmDialog } from '@components/organisms/ConfirmDialog';
import { PhotoGrid } from '@components/organisms/PhotoGrid';
import { useRuntime } from '@context/RuntimeContext';
import { useFault } from '@hooks/useFault';
import { describeFaultCategory } from '@i18n/describeFault';
import { joinParts } from '@i18n/joinParts';
import { getPhotoKeys } from '@stores/queueStore';
import { spacing } from '@themes/tokens';

import { RecordCard } from './RecordCard';

const styles = StyleSheet.create({ notice: { marginVertical: spacing.xxs } });

function LinkedFaultLine({ record: { airportId, body } }) {
  const { t } = useTranslation('syncStatus');
  const fault = useFault(airportId, body.faultId);
  const effect = t(body.resolvesFault ? 'conflict.resolvesFault' : 'records:linkedFault.label');
  return (
    <CardLine icon="link-variant">
      {joinParts(effect, fault && describeFaultCategory(t, fault.category).label)}
    </CardLine>
  );
}

/** The values of an edit that reached the server after the record itself. */
export function ConflictCard({ record }) {
  const { t } = useTranslation('syncStatus', { keyPrefix: 'conflict' });
  const { records } = useRuntime();
  const [isConfirmingDismiss, setIsConfirmingDismiss] = useState(false);
  const photoKeys = getPhotoKeys(record);
  return (
    <RecordCard showsNote record={record} pill={{ tone: 'warning', icon: 'alert', label: t('pill') }}>
      {record.body.faultId && <LinkedFaultLine record={record} />}
      <PhotoGrid airportId={record.airportId} photoKeys={photoKeys} />
      <Notice message={t('message')} style={styles.notice} />
      <Button
        variant="outline"
        size="compact"
        label={t('dismiss')}
        onPress={() => setIsConfirmingDismiss(true)}
      />
      {isConfirmingDismiss && (
        <ConfirmDialog
          title={t('dismissTitle')}
          message={t(photoKeys.length > 0 ? 'dismissPhotosMessage' : 'dismissMessage')}
          confirmLabel={t('confirmDismiss')}
          onConfirm={() => records.dismissConflict(record.id)}
          onClose={() => setIsConfirmingDismiss(false)}
        />
      )}
    </RecordCard>
  );
}
