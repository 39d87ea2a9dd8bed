import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@hooks/useErrorMessage';

import { EmptyState } from './EmptyState';

/** Shows why loading failed, with a button that calls `onRetry`. */
export function ErrorState({ title, error, onRetry, style }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={title ?? t('errorTitle')}
      message={getErrorMessage(error)}
      action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
      style={style}
    />
  );
}
