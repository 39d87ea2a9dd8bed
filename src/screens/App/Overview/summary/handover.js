import { describeFaultCategory, describeFaultSeverity, getFaultStatusPill } from '@i18n/describeFault';
import { describeElement, describeShortfalls } from '@i18n/describeObjective';
import { describeRound } from '@i18n/describeRound';
import { joinParts } from '@i18n/joinParts';

import { describeCoverage, describeUnresolvedCounts } from './describeSummary';

const MIN_LISTED_FAULT_COUNT = 10;
const MAX_LISTED_REASON_COUNT = 3;

function limitList(t, texts, limit) {
  if (texts.length <= limit) return texts;
  return [...texts.slice(0, limit), t('shiftSummary:handover.more', { count: texts.length - limit })];
}

function createHeaderLines(
  { t, format },
  { airport, userName, time, pendingCount, failedCount, otherUsers },
) {
  return [
    t('shiftSummary:handover.heading', { name: airport.name, icao: airport.icao }),
    joinParts(format.formatDateTime(time), userName),
    airport.lastSyncAt &&
      t('shiftSummary:handover.syncedAt', { time: format.formatDateTime(airport.lastSyncAt) }),
    pendingCount > 0 && t('shiftSummary:handover.pending', { count: pendingCount }),
    failedCount > 0 && t('shiftSummary:handover.failed', { count: failedCount }),
    ...otherUsers.map(({ count, userName: name }) => t('syncStatus:otherUser.title', { count, name })),
  ];
}

function describeUnassessed(t, { directions, elements, unassessedLights, unassessedOutLights }) {
  const designators = directions
    .filter(({ operations }) => operations.length === 0)
    .map(({ designator }) => designator);
  const describeCount = (key, items) => items.length > 0 && t(key, { count: items.length });
  const subjects = joinParts(
    designators.length > 0 && t('round:runway', { name: designators.join(', ') }),
    describeCount(
      'shiftSummary:handover.objectiveCount',
      elements.filter(({ status }) => status === 'not_assessed'),
    ),
    describeCount(
      'shiftSummary:handover.adjacencyCount',
      elements.filter(({ unorderedCount }) => unorderedCount > 0),
    ),
    describeCount('lights:count', unassessedLights),
    describeCount('shiftSummary:handover.unassessedOutCount', unassessedOutLights),
  );
  if (subjects) return t('shiftSummary:handover.notAssessed', { subjects });
  return elements.length === 0 && t('shiftSummary:handover.nothingAssessed');
}

function createServiceabilityLines({ t }, { assessment }) {
  const { elements } = assessment;
  const metCount = elements.filter(({ status }) => status === 'meets').length;
  function describeBelow(element) {
    const reasons = limitList(t, describeShortfalls(t, element), MAX_LISTED_REASON_COUNT).join('; ');
    return `• ${t('shiftSummary:handover.below', { element: describeElement(t, element), reasons })}`;
  }
  return [
    t('shiftSummary:handover.serviceability'),
    ...elements.filter(({ status }) => status === 'below').map(describeBelow),
    elements.length > 0 && t('shiftSummary:handover.met', { metCount, totalCount: elements.length }),
    describeUnassessed(t, assessment),
  ];
}

/** Every high-severity fault is listed, however many there are. */
function createFaultLines({ t, format }, { summary: { backlog, faultsByStatus } }) {
  const highCount = backlog.faults.filter(({ severity }) => severity === 'high').length;
  const texts = backlog.faults.map(({ lightCode, category, severity, status, reportedAt }) =>
    joinParts(
      `• ${lightCode}`,
      describeFaultCategory(t, category).label,
      describeFaultSeverity(t, severity),
      getFaultStatusPill(t, status).label,
      format.formatDate(reportedAt),
    ),
  );
  return [
    t('shiftSummary:handover.faults'),
    describeUnresolvedCounts(t, faultsByStatus),
    ...limitList(t, texts, Math.max(highCount, MIN_LISTED_FAULT_COUNT)),
  ];
}

function createCoverageLines(localization, { summary }) {
  return [
    localization.t('shiftSummary:handover.coverage'),
    ...describeCoverage(localization, summary).map(({ text }) => text),
  ];
}

function createRoundLines({ t, format }, { summary: { lastRound } }) {
  const heading = t('shiftSummary:handover.lastRound');
  if (!lastRound) return [heading, t('shiftSummary:noRound')];
  const { occurredAt, userName, note } = lastRound;
  return [
    heading,
    joinParts(format.formatDateTime(occurredAt), userName),
    describeRound({ t }, lastRound).detail,
    note && t('history:quotedNote', { note }),
  ];
}

/** @returns {{heading: string, lines: string[]}[]} Dates are absolute, because a handover is read later. */
export function createHandoverSections(localization, handover) {
  return [
    createHeaderLines,
    createServiceabilityLines,
    createFaultLines,
    createCoverageLines,
    createRoundLines,
  ].map((createLines) => {
    const [heading, ...lines] = createLines(localization, handover).filter(Boolean);
    return { heading, lines };
  });
}

export function formatHandoverText(title, sections) {
  const paragraphs = sections.map(({ heading, lines }) => [heading.toUpperCase(), ...lines].join('\n'));
  return `${title}\n${paragraphs.join('\n\n')}`;
}
