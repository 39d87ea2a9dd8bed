import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { canVoidEntry } from '@domain/voids';
import { useAirportUser } from '@hooks/useAirportUser';
import { useFormat } from '@hooks/useFormat';

/** Returns the props of a history entry's Void button, or undefined when the user cannot void it. */
export function useVoidAction(airportId, entry) {
  const { t } = useTranslation('records', { keyPrefix: 'record_void' });
  const { formatDateTime } = useFormat();
  const navigation = useNavigation();
  const user = useAirportUser(airportId);
  if (!canVoidEntry(entry, user)) return undefined;
  return {
    icon: 'cancel',
    label: t('open'),
    'aria-label': t('openLabel', { code: entry.lightCode, time: formatDateTime(entry.occurredAt) }),
    onPress: () => navigation.navigate('VoidForm', { airportId, lightId: entry.lightId, voidedId: entry.id }),
  };
}
