import { useNavigation } from '@react-navigation/native';

import { useRuntime } from '@context/RuntimeContext';
import { setStoreEntry } from '@stores/setStoreEntry';

/** Returns a function that opens a round's detail. It keeps the round, since an old one is not in the cache. */
export function useOpenRound() {
  const navigation = useNavigation();
  const { stores } = useRuntime();
  return (round) => {
    setStoreEntry(stores.openedRounds, 'roundsById', round.id, round);
    navigation.navigate('RoundDetail', { roundId: round.id });
  };
}
