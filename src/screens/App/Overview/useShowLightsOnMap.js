import { useNavigation } from '@react-navigation/native';

import { useAirportId } from '@context/AirportContext';
import { useRuntimeStore } from '@hooks/useRuntimeStore';

/** Returns a function that opens the Faults view on `lights` alone, under a clearable filter named `label`. */
export function useShowLightsOnMap() {
  const navigation = useNavigation();
  const airportId = useAirportId();
  const selectLightSet = useRuntimeStore('mapView', (state) => state.selectLightSet);
  return (label, lights) => {
    selectLightSet(airportId, { label, codes: [...new Set(lights.map(({ code }) => code))] });
    navigation.navigate('Map', {});
  };
}
