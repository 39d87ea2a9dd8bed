import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Icon } from '@components/atoms/Icon';
import { CardLine, ListCard } from '@components/molecules/ListCard';
import { isFaultUnresolved } from '@domain/faults';
import { useFormat } from '@hooks/useFormat';
import { useLightFaults } from '@hooks/useLightFaults';
import { describeFaultCategory, describeFaultSeverity, getFaultStatusPill } from '@i18n/describeFault';
import { joinParts } from '@i18n/joinParts';

/** A card for each open or in-progress fault of `light`, which opens that fault. */
export function UnresolvedFaults({ light }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  const navigation = useNavigation();
  const faults = useLightFaults(light.airportId, light.id).filter(isFaultUnresolved);
  return faults.map((fault) => (
    <ListCard
      key={fault.id}
      title={describeFaultCategory(t, fault.category).label}
      pill={getFaultStatusPill(t, fault.status)}
      onPress={() => navigation.navigate('FaultDetail', { airportId: light.airportId, faultId: fault.id })}
    >
      <CardLine trailing={<Icon name="chevron-right" color="textSecondary" />}>
        {joinParts(describeFaultSeverity(t, fault.severity), formatDayAndTime(fault.reportedAt))}
      </CardLine>
    </ListCard>
  ));
}
