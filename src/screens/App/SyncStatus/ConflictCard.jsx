import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@components/atoms/Button';
import { FieldError } from '@components/molecules/FieldError';
import { Notice } from '@components/molecules/Notice';
import { useRuntime } from '@context/RuntimeContext';
import { useCommand } from '@hooks/useCommand';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { spacing } from '@themes/tokens';

import { RecordCard } from './RecordCard';

const styles = StyleSheet.create({ notice: { marginVertical: spacing.xxs } });

/** The values of an edit that reached the server after the record itself. */
export function ConflictCard({ record }) {
  const { t } = useTranslation('syncStatus', { keyPrefix: 'conflict' });
  const { records } = useRuntime();
  const getErrorMessage = useErrorMessage();
  const dismiss = useCommand(() => records.dismissConflict(record.id));
  return (
    <RecordCard showsNote record={record} pill={{ tone: 'warning', icon: 'alert', label: t('pill') }}>
      <Notice message={t('message')} style={styles.notice} />
      <Button variant="outline" size="compact" label={t('dismiss')} onPress={dismiss.run} />
      <FieldError message={dismiss.error && getErrorMessage(dismiss.error)} />
    </RecordCard>
  );
}
