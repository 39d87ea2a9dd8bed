import { useTranslation } from 'react-i18next';

import { DetailSection } from '@components/molecules/DetailSection';
import { Notice } from '@components/molecules/Notice';
import { ScrollContent } from '@components/molecules/ScrollContent';
import { isTorqueAction } from '@domain/actions';
import { getTorqueStatus, TORQUE_TOLERANCE_PERCENT } from '@domain/torque';
import { useFormat } from '@hooks/useFormat';
import { useTorqueSince } from '@hooks/useTorqueSince';
import { TORQUE_STATUS_APPEARANCES } from '@i18n/describeTorque';

import { LastTorqueCard } from './LastTorqueCard';
import { TorqueExemptionButton } from './TorqueExemptionButton';

const MAX_OTHER_TORQUE_COUNT = 5;

function TorqueSection({ light, lastTorqueEntry }) {
  const { t } = useTranslation('lightDetail');
  const { formatDate, formatDateTime, formatTorque } = useFormat();
  const torqueSince = useTorqueSince();
  const status = getTorqueStatus(light, torqueSince);
  const requirement =
    light.requiredTorqueNm === null
      ? t('torque.noRequiredTorque')
      : t('torque.requiredValue', {
          torque: formatTorque(light.requiredTorqueNm),
          percent: TORQUE_TOLERANCE_PERCENT,
        });
  // A torque that came from the register has no record, and so no bolt count or author.
  const recordRows = lastTorqueEntry
    ? [
        { icon: 'nut', label: t('torque.boltsChecked'), value: lastTorqueEntry.record.boltsChecked },
        { icon: 'account-hard-hat-outline', label: t('torque.recordedBy'), value: lastTorqueEntry.userName },
      ]
    : [{ icon: 'nut', label: t('torque.boltCount'), value: light.boltCount }];
  const rows = [
    {
      icon: 'list-status',
      label: t('torque.state'),
      pill: {
        ...TORQUE_STATUS_APPEARANCES[status],
        label: t(`torque.status.${status}`, { date: formatDate(torqueSince) }),
      },
    },
    { icon: 'crosshairs', label: t('torque.required'), value: requirement },
    {
      icon: 'calendar-check-outline',
      label: t('torque.lastTorqued'),
      value: light.lastTorqueAt && formatDateTime(light.lastTorqueAt),
    },
    ...recordRows,
  ];
  return <DetailSection icon="wrench" title={t('torque.title')} rows={rows} />;
}

function OtherTorquesSection({ entries }) {
  const { t } = useTranslation('lightDetail');
  const { formatDateTime, formatTorque } = useFormat();
  const rows = entries.slice(0, MAX_OTHER_TORQUE_COUNT).map(({ occurredAt, record }) => ({
    icon: record.complete ? 'check-circle-outline' : 'alert-outline',
    label: formatDateTime(occurredAt),
    value: record.complete
      ? formatTorque(record.torqueNm)
      : t('torque.incompleteValue', { torque: formatTorque(record.torqueNm) }),
  }));
  return <DetailSection icon="history" title={t('torque.otherTorques')} rows={rows} />;
}

export function TorqueTab({ light, history }) {
  const { t } = useTranslation('lightDetail');
  const torqueEntries = history.entries.filter(
    ({ kind, record, syncState }) =>
      kind === 'action' && isTorqueAction(record) && !record.void && syncState !== 'failed',
  );
  const lastTorqueEntry = torqueEntries.find(
    ({ occurredAt, record }) => record.complete && occurredAt === light.lastTorqueAt,
  );
  const otherEntries = torqueEntries.filter((entry) => entry !== lastTorqueEntry);
  return (
    <ScrollContent>
      {light.torqueWarning && !light.torqueNever && (
        <Notice title={t(`torque.warning.${light.torqueWarning}`)} message={t('torque.warningAdvice')} />
      )}
      <LastTorqueCard light={light} />
      <TorqueSection light={light} lastTorqueEntry={lastTorqueEntry} />
      {otherEntries.length > 0 && <OtherTorquesSection entries={otherEntries} />}
      <TorqueExemptionButton light={light} />
    </ScrollContent>
  );
}
