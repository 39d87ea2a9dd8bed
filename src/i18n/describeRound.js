import { createChecklist, selectCheckedRows } from '@domain/inspectionRound/checklist';
import { listSystems } from '@domain/inspectionRound/coverage';

import { joinParts } from './joinParts';

const MAX_NAMED_SYSTEM_COUNT = 3;

export function getSystemLabel(t, lightingSystem) {
  if (lightingSystem === null) return t('round:unclassifiedLights');
  return t(lightingSystem === 'other' ? 'round:otherLights' : `lights:system.${lightingSystem}`);
}

/** Returns a checklist row's `title`, and the `heading` that it is listed under. */
export function describeChecklistRow(t, { kind, surfaceDesignator: name, items }) {
  return {
    heading: kind === 'runway' ? t('round:runway', { name }) : t(`round:surfaceKind.${kind}`),
    title: kind === 'taxiway' ? t('round:taxiway', { name }) : getSystemLabel(t, items[0].lightingSystem),
  };
}

/** Returns a text such as "Runway 09L/27R · 3 taxiways". */
export function describeSurfaces(t, rows) {
  const listNames = (kind) => [
    ...new Set(rows.filter((row) => row.kind === kind).map((row) => row.surfaceDesignator)),
  ];
  const runways = listNames('runway');
  const taxiways = listNames('taxiway');
  // The shared lights of "09L/27R" must not make a round of 09L read as one of both directions.
  const hasListedDirection = (name) =>
    name.split(/[/-]/).some((part) => part !== name && runways.includes(part));
  const airfieldWideCount = rows
    .filter(({ kind }) => kind === 'other')
    .reduce((sum, { lightCount }) => sum + lightCount, 0);
  const taxiwayKey = taxiways.length === 1 ? 'round:taxiway' : 'round:taxiwayCount';
  return joinParts(
    runways.length > 0 &&
      t('round:runway', { name: runways.filter((name) => !hasListedDirection(name)).join(', ') }),
    taxiways.length > 0 && t(taxiwayKey, { name: taxiways[0], count: taxiways.length }),
    airfieldWideCount > 0 && t('round:airfieldWide', { count: airfieldWideCount }),
  );
}

/** Names only what was ticked, with its systems, so that a check of the PAPI does not read as a runway's. */
export function describeCheckedCoverage(t, rows) {
  const checkedRows = selectCheckedRows(rows);
  const systems = listSystems(checkedRows.flatMap(({ items }) => items));
  const systemsText =
    systems.length > MAX_NAMED_SYSTEM_COUNT
      ? t('round:systemCount', { count: systems.length })
      : systems.map((system) => getSystemLabel(t, system)).join(', ');
  return joinParts(describeSurfaces(t, checkedRows), systemsText);
}

/** The `describeRecord` result of an inspection round. */
export function describeRound({ t }, { coverage, faultIds }) {
  const rows = createChecklist(coverage);
  const checkedCount = selectCheckedRows(rows).length;
  const isComplete = checkedCount === rows.length;
  return {
    icon: 'car-search-outline',
    tone: isComplete ? 'success' : 'warning',
    title: t('round:title'),
    detail: joinParts(
      describeCheckedCoverage(t, rows),
      t('round:checkedSummary', { checkedCount, totalCount: rows.length }),
      t('round:faultCount', { count: faultIds.length }),
    ),
    outcome: t(isComplete ? 'history:complete' : 'round:partial'),
  };
}
