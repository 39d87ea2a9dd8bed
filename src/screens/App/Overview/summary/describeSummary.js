import { joinParts } from '@i18n/joinParts';

const NO_BREAK_SPACE = '\u00a0';

/** Returns the figures and texts of torque and inspection coverage. `viewName` is the matching map view. */
export function describeCoverage({ t, format }, { torqueCounts, torqueSince, inspectionCounts }) {
  const { warning: warningCount, ...torqueCategoryCounts } = torqueCounts;
  const torque = {
    viewName: 'torque',
    counts: torqueCategoryCounts,
    workCount: torqueCounts.due,
    details: [
      t('shiftSummary:torque.torqued', {
        ...torqueCounts,
        date: format.formatDate(torqueSince).replaceAll(' ', NO_BREAK_SPACE),
      }),
      t('shiftSummary:torque.never', torqueCounts),
    ],
    warning: warningCount > 0 ? t('shiftSummary:torque.warning', { count: warningCount }) : null,
  };
  const inspection = {
    viewName: 'inspection',
    counts: inspectionCounts,
    workCount: inspectionCounts.overdue,
    details: [
      t('shiftSummary:inspection.dueSoon', inspectionCounts),
      t('shiftSummary:inspection.current', inspectionCounts),
    ],
    warning: null,
  };
  return [torque, inspection].map((coverage) => {
    const title = t(`shiftSummary:${coverage.viewName}.title`);
    const figure = format.formatNumber(coverage.workCount);
    const unit = t(`shiftSummary:${coverage.viewName}.work`);
    const text = `${title}: ${joinParts(`${figure} ${unit}`, ...coverage.details, coverage.warning)}`;
    return { ...coverage, title, figure, unit, text };
  });
}

/** Returns a text such as "23 open · 9 in progress". */
export function describeUnresolvedCounts(t, faultsByStatus) {
  return joinParts(
    t('shiftSummary:faults.open', { count: faultsByStatus.open.length }),
    t('shiftSummary:faults.inProgress', { count: faultsByStatus.in_progress.length }),
  );
}
