import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@context/RuntimeContext';
import { createFormatters } from '@i18n/createFormatters';

import { usePreferences } from './usePreferences';

/** Returns the number, torque and date formatters for the user's language and torque unit. */
export function useFormat() {
  const { t, i18n } = useTranslation();
  const { clock } = useRuntime();
  const { torqueUnit } = usePreferences();
  const language = i18n.resolvedLanguage;
  return useMemo(
    () => createFormatters({ t, language, torqueUnit, clock }),
    [t, language, torqueUnit, clock],
  );
}
