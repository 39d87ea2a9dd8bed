import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@components/molecules/EmptyState';
import { Screen } from '@screens/Screen';

/** Replaces a screen whose light is not in the cache. */
export function MissingLightScreen() {
  const { t } = useTranslation('lightDetail');
  const navigation = useNavigation();
  return (
    <Screen title={t('lights:light')}>
      <EmptyState
        icon="lightbulb-question-outline"
        title={t('missing.title')}
        message={t('missing.message')}
        action={{ label: t('missing.action'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
