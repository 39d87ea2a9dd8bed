import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns `getErrorMessage(error)`: the app's text for `error.code`, else the server's `error.message`. */
export function useErrorMessage() {
  const { t, i18n } = useTranslation('errors');
  return useCallback(
    (error) => {
      if (!error.code) return t('common:unexpectedError');
      return i18n.exists(error.code, { ns: 'errors' }) ? t(error.code) : error.message;
    },
    [t, i18n],
  );
}
