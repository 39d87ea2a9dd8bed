import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { Notice } from '@components/molecules/Notice';
import { useRuntime } from '@context/RuntimeContext';
import { getDayRange } from '@domain/historyFilters';
import { useAirport } from '@hooks/useAirport';
import { useCommand } from '@hooks/useCommand';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { useSyncStatus } from '@hooks/useSyncStatus';
import { Screen } from '@screens/Screen';

import { FormatCard, PeriodCard, ScopeCard } from './OptionCards';

const DEFAULT_DAY_COUNT = 365;

const formatIsoDate = (day) => dayjs(day).format('YYYY-MM-DD');

function SyncNotice() {
  const { t } = useTranslation('auditPack');
  const { isOffline, pendingCount, failedCount } = useSyncStatus();
  const count = pendingCount + failedCount;
  if (isOffline) return <Notice tone="neutral" icon="cloud-off-outline" message={t('offline')} />;
  return count > 0 && <Notice title={t('navigation:unsent', { count })} message={t('unsent')} />;
}

/** Starts from the days and circuit that History was showing. Without days, it starts from the last year. */
export function AuditPackScreen({ navigation, route }) {
  const { airportId, firstDay, lastDay, circuitId } = route.params;
  const { t } = useTranslation('auditPack');
  const { clock, reports } = useRuntime();
  const airport = useAirport(airportId);
  const getErrorMessage = useErrorMessage();
  const currentTime = clock.getTime();
  const [days, setDays] = useState(
    firstDay ? { firstDay, lastDay } : getDayRange({ period: DEFAULT_DAY_COUNT }, currentTime),
  );
  const [scope, setScope] = useState({ surfaceDesignator: null, circuitId });
  const [format, setFormat] = useState('pdf');

  const exportPack = useCommand(async () => {
    const period = { from: formatIsoDate(days.firstDay), to: formatIsoDate(days.lastDay) };
    const pack = await reports.downloadAuditPack({ airportId, format, ...period, ...scope });
    // Leaving the screen cancels the export, so that no share sheet opens over other work.
    if (navigation.isFocused()) await reports.shareAuditPack(pack);
  });

  const footer = (
    <>
      {exportPack.error && (
        <Notice tone="danger" title={t('notExported')} message={getErrorMessage(exportPack.error)} />
      )}
      <Button
        icon="export-variant"
        label={t(exportPack.isRunning ? 'preparing' : `format.${format}.export`)}
        isBusy={exportPack.isRunning}
        onPress={exportPack.run}
      />
    </>
  );

  return (
    <Screen title={t('title')} subtitle={airport?.name} navigationIcon="close" footer={footer}>
      <SyncNotice />
      <PeriodCard value={days} currentTime={currentTime} onChange={setDays} />
      <ScopeCard airportId={airportId} value={scope} onChange={setScope} />
      <FormatCard value={format} onChange={setFormat} />
    </Screen>
  );
}
