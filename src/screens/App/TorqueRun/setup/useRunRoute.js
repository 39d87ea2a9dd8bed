import { useMemo, useState } from 'react';

import { FULL_SCOPE, filterByScope } from '@domain/torqueRun/runScope';
import { sortInWalkingOrder } from '@domain/torqueRun/walkingOrder';

/** Holds the scope, direction and first light of a run that is being set up. */
export function useRunRoute({ dueLights, airportLights }) {
  const [scope, setScope] = useState(FULL_SCOPE);
  const [isReversed, setIsReversed] = useState(false);
  const [chosenLight, setChosenLight] = useState(null);
  const lights = useMemo(
    () => sortInWalkingOrder(filterByScope(dueLights, scope), airportLights),
    [dueLights, scope, airportLights],
  );
  const defaultIndex = isReversed ? lights.length - 1 : 0;
  const startIndex = lights.includes(chosenLight) ? lights.indexOf(chosenLight) : defaultIndex;
  // From an end of the route there is only one way to walk.
  const isAtEnd = startIndex === 0 || startIndex === lights.length - 1;
  const walksBackwards = isAtEnd ? startIndex > 0 : isReversed;

  function reverseDirection() {
    setIsReversed(!walksBackwards);
    if (isAtEnd) setChosenLight(null);
  }

  return {
    lights,
    scope,
    setScope,
    startIndex,
    isReversed: walksBackwards,
    reverseDirection,
    chooseFirstLight: setChosenLight,
  };
}
