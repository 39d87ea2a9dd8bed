import { useTranslation } from 'react-i18next';

import { Text } from '@components/atoms/Text';
import { Notice } from '@components/molecules/Notice';
import { Dialog } from '@components/organisms/Dialog';
import { useAdapters } from '@context/AdaptersContext';
import { useRuntime } from '@context/RuntimeContext';
import { useAirportUser } from '@hooks/useAirportUser';
import { useCommand } from '@hooks/useCommand';
import { useFormat } from '@hooks/useFormat';
import { useQueue } from '@hooks/useQueue';
import { useSyncStatus } from '@hooks/useSyncStatus';

import { createHandoverText } from './createHandoverText';

/** Shows the handover text as it will be shared. */
export function HandoverDialog({ airport, assessment, summary, onClose }) {
  const { t } = useTranslation('shiftSummary');
  const { shareText } = useAdapters();
  const format = useFormat();
  const time = useRuntime().clock.getTime();
  const userName = useAirportUser(airport.id)?.displayName;
  const { pendingCount, failedCount } = useSyncStatus();
  const { otherUsers } = useQueue();
  const text = createHandoverText(
    { t, format },
    { airport, assessment, summary, time, userName, pendingCount, failedCount, otherUsers },
  );
  const title = t('handover.title');
  const share = useCommand(() => shareText({ title, text }));

  const actions = [
    { icon: 'share-variant-outline', label: t('handover.share'), onPress: share.run },
    { label: t('common:done'), variant: 'text', size: 'compact', onPress: onClose },
  ];
  return (
    <Dialog title={title} actions={actions} onDismiss={onClose}>
      {share.error && <Notice tone="danger" message={t('common:unexpectedError')} />}
      <Text selectable>{text}</Text>
    </Dialog>
  );
}
