import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { Card } from '@components/atoms/Card';
import { ProgressBar } from '@components/atoms/ProgressBar';
import { Text } from '@components/atoms/Text';
import { Notice } from '@components/molecules/Notice';
import { TitleRow } from '@components/molecules/TitleRow';
import { useRuntime } from '@context/RuntimeContext';
import { useCommand } from '@hooks/useCommand';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { useRuntimeStore } from '@hooks/useRuntimeStore';

const BYTES_PER_MEGABYTE = 1_000_000;

const STATUS_TONES = {
  none: 'neutral',
  outdated: 'warning',
  interrupted: 'warning',
  downloading: 'info',
  complete: 'success',
};

function getPackStatus(pack, imagery) {
  if (!pack) return 'none';
  return pack.version === imagery.version ? pack.status : 'outdated';
}

/** Shows whether the imagery of `airport` is on this phone, and downloads or removes it. */
export function OfflineImagery({ airport }) {
  const { t } = useTranslation('map', { keyPrefix: 'offline' });
  const { imagery } = useRuntime();
  const getErrorMessage = useErrorMessage();
  const pack = useRuntimeStore('imagery', (state) => state.packsByAirportId[airport.id]);
  const { run: runOperation, error } = useCommand((operation) => operation());

  const loadPack = useEffectEvent(() => runOperation(() => imagery.loadPack(airport.id)));
  useEffect(() => {
    loadPack();
  }, []);

  const status = getPackStatus(pack, airport.imagery);
  const megabytes = Math.ceil((10 * airport.imagery.byteCount) / BYTES_PER_MEGABYTE) / 10;
  const percentage = Math.floor(pack?.percentage ?? 0);
  const isDownloading = status === 'downloading';
  return (
    <Card>
      <TitleRow title={t('title')} pill={{ tone: STATUS_TONES[status], label: t(`${status}.label`) }} />
      {isDownloading && <ProgressBar value={percentage} max={100} label={t('title')} />}
      <Text color="textSecondary">{t(`${status}.message`, { megabytes, percentage })}</Text>
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      {!isDownloading && status !== 'complete' && (
        <Button
          variant="outline"
          size="compact"
          icon="download"
          label={t(status === 'interrupted' ? 'resume' : 'download', { megabytes })}
          onPress={() => runOperation(() => imagery.downloadPack(airport))}
        />
      )}
      {pack && (
        <Button
          variant="dangerOutline"
          size="compact"
          label={t(isDownloading ? 'cancel' : 'remove')}
          onPress={() => runOperation(() => imagery.removePack(airport.id))}
        />
      )}
    </Card>
  );
}
