import { useNavigation } from '@react-navigation/native';

import { ChipLabel } from '@components/atoms/Chip';
import { Touchable } from '@components/atoms/Touchable';
import { useAirportId } from '@context/AirportContext';
import { useProgress } from '@hooks/useProgress';

/** Leads back to `routeName` while work of `kind` is unfinished, as after a restart. */
export function ResumeChip({ kind, routeName, label }) {
  const navigation = useNavigation();
  const airportId = useAirportId();
  if (!useProgress(kind, airportId)) return null;
  return (
    <Touchable aria-label={label} onPress={() => navigation.navigate(routeName, { airportId })}>
      <ChipLabel isSelected icon="play" label={label} />
    </Touchable>
  );
}
