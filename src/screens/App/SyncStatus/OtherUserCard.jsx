import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { Text } from '@components/atoms/Text';
import { FormCard } from '@components/molecules/FormCard';
import { useRuntime } from '@context/RuntimeContext';
import { useCommand } from '@hooks/useCommand';
import { useErrorMessage } from '@hooks/useErrorMessage';

/** The unsent records of someone who has signed out. A supervisor can take them off the phone as a file. */
export function OtherUserCard({ userId, userName, count, isShareable }) {
  const { t } = useTranslation('syncStatus', { keyPrefix: 'otherUser' });
  const { records } = useRuntime();
  const getErrorMessage = useErrorMessage();
  const share = useCommand(() => records.shareRecords({ userId }));
  return (
    <FormCard
      title={t('title', { count, name: userName })}
      error={share.error && getErrorMessage(share.error)}
    >
      <Text color="textSecondary">{t('message')}</Text>
      {isShareable && (
        <Button
          variant="outline"
          size="compact"
          icon="share-variant-outline"
          label={t('share')}
          isBusy={share.isRunning}
          onPress={share.run}
        />
      )}
    </FormCard>
  );
}
