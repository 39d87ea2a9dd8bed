import { joinParts } from './joinParts';

const SYNC_STATE_APPEARANCES = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  failed: { tone: 'danger', icon: 'alert-circle' },
};

function describeAction({ t, format }, action) {
  return {
    icon: 'wrench',
    tone: action.complete ? 'success' : 'warning',
    title: t(`history:actionType.${action.type}`),
    detail: joinParts(
      format.formatTorque(action.torqueNm),
      action.boltsChecked && t('history:bolts', { count: action.boltsChecked }),
    ),
    note: action.note,
    outcome: t(action.complete ? 'history:complete' : 'history:incomplete'),
  };
}

const DESCRIBERS = { action: describeAction };

/**
 * Returns the texts and appearance of a record, for every list that shows one.
 *
 * @returns {{ icon: string, tone: string, title: string, detail: string, note: string, outcome: string }}
 */
export function describeRecord(localization, { kind, record }) {
  return DESCRIBERS[kind](localization, record);
}

/** Returns the StatusPill props of a record that is still in the upload queue, else null. */
export function getSyncStatePill(t, syncState) {
  const appearance = SYNC_STATE_APPEARANCES[syncState];
  return appearance ? { ...appearance, label: t(`common:syncState.${syncState}`) } : null;
}
