import { useTranslation } from 'react-i18next';

import { Screen } from '@screens/Screen';
import { UnavailableState } from '@screens/UnavailableState';

/** Replaces a screen whose light is not in the cache. */
export function MissingLightScreen() {
  const { t } = useTranslation('lightDetail');
  return (
    <Screen title={t('lights:light')}>
      <UnavailableState
        icon="lightbulb-question-outline"
        title={t('missing.title')}
        message={t('missing.message')}
      />
    </Screen>
  );
}
