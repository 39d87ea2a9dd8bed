import { useTranslation } from 'react-i18next';

import { CardLine, ListCard } from '@components/molecules/ListCard';
import { useAirportId } from '@context/AirportContext';
import { isFaultUnresolved } from '@domain/faults';
import { useFormat } from '@hooks/useFormat';
import { useLightFaults } from '@hooks/useLightFaults';
import { describeFaultCategory, describeFaultSeverity } from '@i18n/describeFault';
import { describeLight, getFaultStatePill } from '@i18n/describeLight';
import { TORQUE_STATUS_APPEARANCES } from '@i18n/describeTorque';
import { joinParts } from '@i18n/joinParts';

const PILL_APPEARANCES = {
  ...TORQUE_STATUS_APPEARANCES,
  overdue: { tone: 'danger', icon: 'alert' },
  due_soon: { tone: 'warning', icon: 'clock-outline' },
  current: { tone: 'success', icon: 'check' },
};

function getStatusPill(t, light, view) {
  const category = view.getCategory(light);
  if (view.name === 'faults') return getFaultStatePill(t, category);
  return { ...PILL_APPEARANCES[category], label: t(`map:legend.${view.name}.${category}`) };
}

function ProblemLine(props) {
  return <CardLine iconColor="danger" color="text" weight="medium" {...props} />;
}

function FaultLines({ light }) {
  const { t } = useTranslation();
  const faults = useLightFaults(useAirportId(), light.id).filter(isFaultUnresolved);
  return faults.map(({ id, category, severity }) => {
    const { icon, label } = describeFaultCategory(t, category);
    return (
      <ProblemLine key={id} icon={icon}>
        {joinParts(label, describeFaultSeverity(t, severity))}
      </ProblemLine>
    );
  });
}

function TorqueLines({ light: { lastTorqueAt, torqueWarning, torqueNever } }) {
  const { t } = useTranslation('map');
  const { formatDate } = useFormat();
  return (
    <>
      {lastTorqueAt && <CardLine>{t('card.lastTorqued', { date: formatDate(lastTorqueAt) })}</CardLine>}
      {torqueWarning && !torqueNever && (
        <ProblemLine icon="alert-circle-outline">
          {t(`lightDetail:torque.warning.${torqueWarning}`)}
        </ProblemLine>
      )}
    </>
  );
}

function InspectionLine({ light: { lastInspectedAt } }) {
  const { t } = useTranslation('map');
  const { formatDate } = useFormat();
  return (
    <CardLine>
      {lastInspectedAt
        ? t('card.lastInspected', { date: formatDate(lastInspectedAt) })
        : t('card.neverInspected')}
    </CardLine>
  );
}

const STATUS_LINES = { faults: FaultLines, torque: TorqueLines, inspection: InspectionLine };

/** Shows a light of the enclosing airport with its status in `view`. `children` replace its details. */
export function LightCard({ light, view, onPress, children }) {
  const { t } = useTranslation();
  const description = describeLight(t, light);
  const StatusLines = STATUS_LINES[view.name];
  return (
    <ListCard title={light.code} pill={getStatusPill(t, light, view)} onPress={() => onPress(light)}>
      {description ? <CardLine>{description}</CardLine> : null}
      {children ?? <StatusLines light={light} />}
    </ListCard>
  );
}
