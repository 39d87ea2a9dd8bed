import { useTranslation } from 'react-i18next';

import { DetailSection } from '@components/molecules/DetailSection';
import { ScrollContent } from '@components/molecules/ScrollContent';
import { useFormat } from '@hooks/useFormat';
import { useLights } from '@hooks/useLights';

function CircuitSummary({ airportId, circuitId }) {
  const { t } = useTranslation('lightDetail');
  const { formatNumber } = useFormat();
  const circuitLights = useLights(airportId).lights.filter((light) => light.circuitId === circuitId);
  const faultyCount = circuitLights.filter((light) => light.faultState !== 'none').length;
  const rows = [
    {
      icon: 'lightbulb-group-outline',
      label: t('circuit.lightCount'),
      value: formatNumber(circuitLights.length),
    },
    { icon: 'alert-outline', label: t('circuit.faultyCount'), value: formatNumber(faultyCount) },
  ];
  return <DetailSection icon="vector-polyline" title={t('circuit.wholeCircuit')} rows={rows} />;
}

export function CircuitTab({ light }) {
  const { t } = useTranslation('lightDetail');
  const rows = [
    { icon: 'pound', label: t('circuit.circuitId'), value: light.circuitId },
    { icon: 'current-ac', label: t('circuit.ccr'), value: light.ccr },
    { icon: 'repeat', label: t('circuit.loop'), value: light.loop },
    { icon: 'format-list-numbered', label: t('circuit.seriesPosition'), value: light.seriesPos },
  ];
  return (
    <ScrollContent>
      <DetailSection icon="flash-outline" title={t('circuit.title')} rows={rows} />
      {light.circuitId && <CircuitSummary airportId={light.airportId} circuitId={light.circuitId} />}
    </ScrollContent>
  );
}
