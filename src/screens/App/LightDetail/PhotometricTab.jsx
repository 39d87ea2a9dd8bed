import { useTranslation } from 'react-i18next';

import { DetailSection } from '@components/molecules/DetailSection';
import { Notice } from '@components/molecules/Notice';
import { RangeGauge } from '@components/molecules/RangeGauge';
import { ScrollContent } from '@components/molecules/ScrollContent';
import { getPhotometricResult, isReadingFromPreviousUnit } from '@domain/photometry';
import { useFormat } from '@hooks/useFormat';

import { ReadingCard } from './ReadingCard';

// The minimum is half of a new unit's intensity, so this scale leaves room above a new unit.
const SCALE_TO_MINIMUM_RATIO = 2.5;
const MAX_EARLIER_READING_COUNT = 5;

const RESULT_APPEARANCES = {
  pass: { tone: 'success', icon: 'check' },
  fail: { tone: 'danger', icon: 'close' },
  no_data: { tone: 'neutral' },
  no_minimum: { tone: 'neutral' },
};

function IntensityGauge({ intensityCd, minimumCd }) {
  const { t } = useTranslation('lightDetail');
  const { formatNumber } = useFormat();
  const maximumCd = minimumCd * SCALE_TO_MINIMUM_RATIO;
  return (
    <RangeGauge
      scaleRange={[0, maximumCd]}
      passRange={[minimumCd, maximumCd]}
      value={intensityCd}
      marks={[{ value: minimumCd, label: formatNumber(minimumCd), caption: t('photometric.minimumMark') }]}
    />
  );
}

function EarlierReadingsSection({ light, entries }) {
  const { t } = useTranslation('lightDetail', { keyPrefix: 'photometric' });
  const { formatDate } = useFormat();
  const readings = entries.filter(({ kind }) => kind === 'photometric_reading').map(({ record }) => record);
  const currentReading = readings.find(({ measuredOn }) => measuredOn === light.photometricDate);
  const rows = readings
    .filter((reading) => reading !== currentReading)
    .slice(0, MAX_EARLIER_READING_COUNT)
    .map(({ measuredOn, intensityCd }) => {
      const isFailed = getPhotometricResult({ ...light, lastIntensityCd: intensityCd }) === 'fail';
      return {
        icon: isFailed ? 'alert-outline' : 'brightness-6',
        label: formatDate(measuredOn),
        value: t(isFailed ? 'belowMinimum' : 'candela', { value: intensityCd }),
      };
    });
  return rows.length > 0 && <DetailSection icon="history" title={t('earlierReadings')} rows={rows} />;
}

export function PhotometricTab({ light, history }) {
  const { t } = useTranslation('lightDetail', { keyPrefix: 'photometric' });
  const { formatDate } = useFormat();
  const { lastIntensityCd, photometricMinCd, photometricDate } = light;
  const formatIntensity = (value) => (value === null ? null : t('candela', { value }));
  const result = getPhotometricResult(light);
  const rows = [
    { icon: 'list-status', label: t('result'), pill: { ...RESULT_APPEARANCES[result], label: t(result) } },
    { icon: 'crosshairs', label: t('minimum'), value: formatIntensity(photometricMinCd) },
    {
      icon: 'calendar-check-outline',
      label: t('date'),
      value: photometricDate && formatDate(photometricDate),
    },
  ];
  return (
    <ScrollContent>
      {isReadingFromPreviousUnit(light) && (
        <Notice
          title={t('previousUnit')}
          message={t('previousUnitMessage', { date: formatDate(light.lastReplacedAt) })}
        />
      )}
      <ReadingCard label={t('lastIntensity')} value={formatIntensity(lastIntensityCd) ?? t('no_data')}>
        {photometricMinCd > 0 && (
          <IntensityGauge intensityCd={lastIntensityCd} minimumCd={photometricMinCd} />
        )}
      </ReadingCard>
      <DetailSection icon="brightness-6" title={t('title')} rows={rows} />
      <EarlierReadingsSection light={light} entries={history.entries} />
    </ScrollContent>
  );
}
