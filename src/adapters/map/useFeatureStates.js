import { useEffect, useRef } from 'react';

/**
 * Calls `writeState` once for each entry of `featureStates` that it has not received yet.
 * A new `writeState` function receives every entry again.
 *
 * @param {Map<number, object> | undefined} featureStates State by feature id, compared by identity.
 * @param {(featureId: number, state: object) => void} writeState
 */
export function useFeatureStates(featureStates, writeState) {
  const previousRef = useRef({});

  useEffect(() => {
    const previous = previousRef.current;
    const writtenStates = previous.writeState === writeState ? previous.featureStates : undefined;
    featureStates?.forEach((state, featureId) => {
      if (writtenStates?.get(featureId) !== state) writeState(featureId, state);
    });
    previousRef.current = { featureStates, writeState };
  }, [featureStates, writeState]);
}
