import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@components/atoms/Button';
import { Notice } from '@components/molecules/Notice';
import { ConfirmDialog } from '@components/organisms/ConfirmDialog';
import { useRuntime } from '@context/RuntimeContext';
import { useCommand } from '@hooks/useCommand';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { useFault } from '@hooks/useFault';
import { spacing } from '@themes/tokens';

import { RecordCard } from './RecordCard';
import { useRecordEditor } from './useRecordEditor';

const styles = StyleSheet.create({
  notice: { marginVertical: spacing.xxs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  button: { flexGrow: 1, flexShrink: 1 },
});

function CardButton(buttonProps) {
  return <Button variant="outline" size="compact" style={styles.button} {...buttonProps} />;
}

function ReportAsNewFaultButton({ record: { airportId, lightId, body } }) {
  const { t } = useTranslation('syncStatus');
  const navigation = useNavigation();
  const fault = useFault(airportId, body.faultId);
  if (!fault) return null;
  const params = {
    airportId,
    lightId,
    category: fault.category,
    severity: fault.severity,
    description: body.note,
  };
  return (
    <CardButton
      icon="alert-outline"
      label={t('reportAsNewFault')}
      onPress={() => navigation.navigate('FaultForm', params)}
    />
  );
}

export function FailedRecordCard({ record }) {
  const { t } = useTranslation('syncStatus');
  const { records } = useRuntime();
  const getErrorMessage = useErrorMessage();
  const openEditor = useRecordEditor(record);
  const retry = useCommand(() => records.retryRecord(record.id));
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const discardKey = record.isAcknowledged ? 'discardPhotos' : 'discard';

  return (
    <RecordCard showsNote record={record}>
      <Notice tone="danger" message={getErrorMessage(retry.error ?? record.error)} style={styles.notice} />
      <View style={styles.buttons}>
        {record.kind === 'fault_reopen' && <ReportAsNewFaultButton record={record} />}
        {openEditor && <CardButton icon="pencil-outline" label={t('edit')} onPress={openEditor} />}
        <CardButton icon="refresh" label={t('common:retry')} isBusy={retry.isRunning} onPress={retry.run} />
        <CardButton
          variant="dangerOutline"
          icon="trash-can-outline"
          label={t('discard.open')}
          onPress={() => setIsConfirmingDiscard(true)}
        />
      </View>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={t(`${discardKey}.title`)}
          message={t(`${discardKey}.message`)}
          confirmLabel={t(`${discardKey}.confirm`)}
          cancelLabel={t(`${discardKey}.keep`)}
          onConfirm={() => records.discardRecord(record.id)}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </RecordCard>
  );
}
