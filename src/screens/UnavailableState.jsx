import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@components/molecules/EmptyState';

/** An EmptyState for a screen that has nothing to offer but the way back. */
export function UnavailableState(props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <EmptyState action={{ label: t('goBack'), onPress: () => navigation.goBack() }} {...props} />;
}
