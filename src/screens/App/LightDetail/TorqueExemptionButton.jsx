import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { useAirportUser } from '@hooks/useAirportUser';

/** Lets a supervisor set or lift the light's never-torqued mark. Renders nothing for an engineer. */
export function TorqueExemptionButton({ light }) {
  const { t } = useTranslation('records', { keyPrefix: 'torque_exemption' });
  const navigation = useNavigation();
  const user = useAirportUser(light.airportId);
  if (!user?.isSupervisor || light.decommissionedAt) return null;

  const params = { airportId: light.airportId, lightId: light.id, torqueNever: !light.torqueNever };
  return (
    <Button
      variant="outline"
      size="compact"
      icon={light.torqueNever ? 'plus-circle-outline' : 'minus-circle-outline'}
      label={t(light.torqueNever ? 'lift.save' : 'set.save')}
      onPress={() => navigation.navigate('TorqueExemptionForm', params)}
    />
  );
}
