import { createProjection } from '../map/projection';

/** Returns the ends of `chains` in metres, as a doubly linked list sorted along the longer axis, `x`. */
function createEndpoints(chains) {
  const { project } = createProjection([chains[0][0].lon, chains[0][0].lat]);
  const endpoints = chains.flatMap((chain) => {
    const ends = chain.length === 1 ? chain : [chain[0], chain.at(-1)];
    const pair = ends.map(({ lon, lat }, index) => {
      const { x, y } = project(lon, lat);
      return { x, y, chain, isLast: index === 1, pair: null, previous: null, next: null };
    });
    for (const endpoint of pair) endpoint.pair = pair;
    return pair;
  });
  const getSpread = (axis) => endpoints.reduce((spread, point) => Math.max(spread, Math.abs(point[axis])), 0);
  if (getSpread('y') > getSpread('x')) {
    for (const point of endpoints) [point.x, point.y] = [point.y, point.x];
  }
  endpoints.sort((first, second) => first.x - second.x || first.y - second.y);
  endpoints.forEach((endpoint, index) => {
    endpoint.previous = endpoints[index - 1] ?? null;
    endpoint.next = endpoints[index + 1] ?? null;
  });
  return endpoints;
}

/** The endpoint keeps its own links, so that a search can start from it. */
function unlinkEndpoint({ previous, next }) {
  if (previous) previous.next = next;
  if (next) next.previous = previous;
}

/** Sweeps outwards from `origin` until the distance along `x` alone exceeds the best distance. */
function findNearestEndpoint(origin) {
  let nearest = null;
  let minSquaredDistance = Infinity;
  for (const direction of ['next', 'previous']) {
    for (let point = origin[direction]; point !== null; point = point[direction]) {
      const deltaX = point.x - origin.x;
      const deltaY = point.y - origin.y;
      if (deltaX * deltaX >= minSquaredDistance) break;
      const squaredDistance = deltaX * deltaX + deltaY * deltaY;
      if (squaredDistance < minSquaredDistance) {
        nearest = point;
        minSquaredDistance = squaredDistance;
      }
    }
  }
  return nearest;
}

/**
 * Joins chains of lights into one route. It starts at an outer end, walks each chain whole, and continues at
 * the nearest end of another.
 * @param {{lon: number, lat: number}[][]} chains
 */
export function linkChains(chains) {
  if (chains.length <= 1) return chains.flat();
  const route = [];
  let [entry] = createEndpoints(chains);
  while (entry !== null) {
    const exit = entry.isLast ? entry.pair[0] : entry.pair.at(-1);
    route.push(entry.isLast ? [...entry.chain].reverse() : entry.chain);
    unlinkEndpoint(entry);
    unlinkEndpoint(exit);
    entry = findNearestEndpoint(exit);
  }
  return route.flat();
}
