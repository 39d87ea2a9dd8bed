import { useTranslation } from 'react-i18next';

import { RangeGauge } from '@components/molecules/RangeGauge';
import { getTorqueRange, isTorqueInRange, TORQUE_TOLERANCE_PERCENT } from '@domain/torque';
import { useFormat } from '@hooks/useFormat';

import { ReadingCard } from './ReadingCard';

function TorqueGauge({ torqueNm, requiredTorqueNm }) {
  const { t } = useTranslation('lightDetail', { keyPrefix: 'torque' });
  const { formatTorqueValue } = useFormat();
  const { minNm, maxNm } = getTorqueRange(requiredTorqueNm);
  const createMark = (value, captionKey) => ({
    value,
    label: formatTorqueValue(value),
    caption: t(captionKey, { percent: TORQUE_TOLERANCE_PERCENT }),
  });
  return (
    <RangeGauge
      scaleRange={[requiredTorqueNm * 0.75, requiredTorqueNm * 1.25]}
      passRange={[minNm, maxNm]}
      value={torqueNm}
      marks={[
        createMark(minNm, 'lowerMark'),
        createMark(requiredTorqueNm, 'required'),
        createMark(maxNm, 'upperMark'),
      ]}
    />
  );
}

function getRangePill(t, { lastTorqueNm, requiredTorqueNm }) {
  if (lastTorqueNm === null || requiredTorqueNm === null) return null;
  return isTorqueInRange(lastTorqueNm, requiredTorqueNm)
    ? { tone: 'success', icon: 'check', label: t('torque.withinRange') }
    : { tone: 'warning', icon: 'alert', label: t('torque.outOfRange') };
}

export function LastTorqueCard({ light }) {
  const { t } = useTranslation('lightDetail');
  const { formatTorque } = useFormat();
  const { lastTorqueNm, requiredTorqueNm } = light;
  return (
    <ReadingCard
      label={t('torque.lastTorque')}
      value={lastTorqueNm === null ? t('common:notRecorded') : formatTorque(lastTorqueNm)}
      pill={getRangePill(t, light)}
    >
      {requiredTorqueNm !== null && (
        <TorqueGauge torqueNm={lastTorqueNm} requiredTorqueNm={requiredTorqueNm} />
      )}
    </ReadingCard>
  );
}
