import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '@components/atoms/Row';
import { StatusPill } from '@components/atoms/StatusPill';
import { Text } from '@components/atoms/Text';
import { TimelineEntry } from '@components/molecules/TimelineEntry';
import { VoidSummary } from '@components/molecules/VoidSummary';
import { useFormat } from '@hooks/useFormat';
import { getFaultStatusPill } from '@i18n/describeFault';
import { describeRecord, getSyncStatePill } from '@i18n/describeRecord';
import { joinParts } from '@i18n/joinParts';

/** Returns what caused `event`, such as "Replace · New serial VX-2046", or "" when its title says so. */
function describeCause({ t, format }, { type, action }) {
  if (type === 'reported') return t('history:faultEvent.reported');
  if (!action) return '';
  const { title, detail, outcome } = describeRecord({ t, format }, { kind: 'action', record: action });
  return joinParts(title, detail, !action.complete && outcome);
}

function EventEntry({ event, isLast }) {
  const { t } = useTranslation('faults');
  const format = useFormat();
  const { icon, tone, label } = getFaultStatusPill(t, event.status);
  const syncPill = getSyncStatePill(t, event.syncState);
  const summary = joinParts(describeCause({ t, format }, event), event.action?.note ?? event.note);
  return (
    <TimelineEntry
      icon={icon}
      tone={tone}
      title={event.type === 'reopened' ? t('detail.reopened') : label}
      caption={format.formatDayAndTime(event.occurredAt)}
      isLast={isLast}
    >
      {summary ? (
        <Text selectable isStruck={Boolean(event.action?.void)}>
          {summary}
        </Text>
      ) : null}
      <Row isSpread>
        <Text variant="label" color="textSecondary">
          {event.userName}
        </Text>
        {syncPill && <StatusPill {...syncPill} />}
      </Row>
      <VoidSummary summary={event.action?.void} />
      {event.isFutureDated && (
        <Text variant="label" color="warning">
          {t('history:futureDated')}
        </Text>
      )}
    </TimelineEntry>
  );
}

/** The fault's status changes, oldest first. */
export function FaultTimeline({ fault: { events, status } }) {
  const { t } = useTranslation('faults', { keyPrefix: 'detail' });
  const isReadyToClose = status === 'resolved';
  return (
    <View testID="fault-timeline">
      {events.map((event, index) => (
        <EventEntry key={event.id} event={event} isLast={!isReadyToClose && index === events.length - 1} />
      ))}
      {isReadyToClose && (
        <TimelineEntry isLast icon="lock-open-outline" tone="neutral" title={t('readyToClose')}>
          <Text color="textSecondary">{t('waitingForSupervisor')}</Text>
        </TimelineEntry>
      )}
    </View>
  );
}
