import { isTorqueAction } from '@domain/actions';
import { isCalibrationExpired } from '@domain/torqueRun/wrench';

import { describeFaultCategory, describeFaultSeverity, getFaultStatusPill } from './describeFault';
import { describeRound } from './describeRound';
import { joinParts } from './joinParts';

const SYNC_STATE_APPEARANCES = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  failed: { tone: 'danger', icon: 'alert-circle' },
};

const ACTION_ICONS = { replace: 'swap-horizontal', repair: 'tools', torque: 'wrench', retorque: 'wrench' };

function getActionDetail({ t, format }, action) {
  if (action.type === 'replace') return t('history:newSerial', { serial: action.newSerial });
  if (!isTorqueAction(action)) return '';
  const bolts = action.boltsChecked && t('history:bolts', { count: action.boltsChecked });
  const { wrenchId, wrenchCalibrationDueDate: dueDate } = action;
  const isExpired = isCalibrationExpired(dueDate, action.occurredAt ?? action.createdAt);
  return joinParts(
    format.formatTorque(action.torqueNm),
    bolts,
    wrenchId && t('history:wrench', { wrenchId }),
    isExpired && t('torqueRun:wrench.expired', { date: format.formatDate(dueDate) }),
  );
}

function describeAction({ t, format }, action) {
  return {
    icon: ACTION_ICONS[action.type],
    tone: action.complete ? 'success' : 'warning',
    title: t(`history:actionType.${action.type}`),
    detail: getActionDetail({ t, format }, action),
    outcome: t(action.complete ? 'history:complete' : 'history:incomplete'),
  };
}

function summarizeChecklist(t, items) {
  const findKeys = (result) => Object.keys(items).filter((key) => items[key] === result);
  const failedLabels = findKeys('fail').map((key) => t(`history:inspectionItem.${key}`));
  const passedCount = findKeys('pass').length;
  if (failedLabels.length > 0) {
    const detail = t('history:inspection.failedItems', { items: failedLabels.join(', ') });
    return { tone: 'danger', detail, outcome: t('history:inspection.failed') };
  }
  if (passedCount === 0) return { tone: 'neutral', detail: t('history:inspection.nothingApplicable') };
  const detail = t('history:inspection.passedCount', { count: passedCount });
  return { tone: 'success', detail, outcome: t('history:inspection.passed') };
}

function describeInspection({ t }, { items }) {
  return {
    icon: 'clipboard-check-outline',
    title: t('history:inspection.title'),
    ...summarizeChecklist(t, items),
  };
}

function describeFaultEvent({ t }, { type, status, category, severity, description, note }) {
  const { icon, tone, label } = getFaultStatusPill(t, status);
  const isReport = type === 'reported';
  return {
    icon,
    tone,
    title: t(`history:faultEvent.${type}`),
    detail: joinParts(
      category && describeFaultCategory(t, category).label,
      isReport && describeFaultSeverity(t, severity),
    ),
    note: isReport ? description : note,
    outcome: label,
  };
}

/** Returns the describer of a queued request, in terms of the fault event that it will cause. */
function createEventDescriber(type, status) {
  return (localization, body) => describeFaultEvent(localization, { ...body, type, status });
}

function describeTorqueExemption({ t }, { torqueNever }) {
  return {
    icon: torqueNever ? 'minus-circle-outline' : 'plus-circle-outline',
    tone: 'neutral',
    title: t(torqueNever ? 'history:exemption.set' : 'history:exemption.lifted'),
    detail: '',
  };
}

/** A reading has no author and no time of day. */
function describePhotometricReading({ t, format }, { intensityCd, measuredOn }) {
  return {
    icon: 'brightness-6',
    tone: 'neutral',
    title: t('history:reading.title'),
    detail: t('lightDetail:photometric.candela', { value: intensityCd }),
    attribution: joinParts(format.formatDay(measuredOn), t('history:reading.source')),
  };
}

function describeVoid({ t, format }, { recordKind, voidedRecord, reason }) {
  const { title } = DESCRIBERS[recordKind]({ t, format }, voidedRecord);
  return {
    icon: 'cancel',
    tone: 'neutral',
    title: t('history:void.title'),
    detail: t('history:void.detail', { title, time: format.formatDateTime(voidedRecord.occurredAt) }),
    note: reason,
  };
}

const DESCRIBERS = {
  action: describeAction,
  inspection: describeInspection,
  inspection_round: describeRound,
  fault_event: describeFaultEvent,
  fault: createEventDescriber('reported', 'open'),
  fault_close: createEventDescriber('closed', 'closed'),
  fault_reopen: createEventDescriber('reopened', 'open'),
  photometric_reading: describePhotometricReading,
  record_void: describeVoid,
  torque_exemption: describeTorqueExemption,
};

/**
 * Returns the texts and appearance of a history item's `record`, or of a queued record's `body`.
 *
 * @returns {{ icon: string, tone: string, title: string, detail: string, note?: string, outcome?: string,
 *   attribution?: string }} `attribution` replaces the time and author.
 */
export function describeRecord(localization, { kind, record }) {
  // A newer server may have kinds that this version of the app lacks.
  if (!(kind in DESCRIBERS)) {
    const { t } = localization;
    return {
      icon: 'file-question-outline',
      tone: 'neutral',
      title: t('history:unknownKind.title'),
      detail: t('history:unknownKind.detail'),
    };
  }
  const voidAppearance = record.void && { tone: 'neutral', outcome: localization.t('history:void.outcome') };
  return { note: record.note, ...DESCRIBERS[kind](localization, record), ...voidAppearance };
}

/** Returns the StatusPill props of a record that is still in the upload queue, else null. */
export function getSyncStatePill(t, syncState) {
  const appearance = SYNC_STATE_APPEARANCES[syncState];
  return appearance ? { ...appearance, label: t(`common:syncState.${syncState}`) } : null;
}
