import { useTranslation } from 'react-i18next';

import { Notice } from '@components/molecules/Notice';
import { isFaultUnresolved } from '@domain/faults';
import { useFormat } from '@hooks/useFormat';
import { useLightFaults } from '@hooks/useLightFaults';
import { describeFaultCategory, getFaultStatusPill } from '@i18n/describeFault';
import { joinParts } from '@i18n/joinParts';

/** Names the unresolved fault of `category` on `light`, other than `excludedFaultId`, if there is one. */
export function ExistingFaultNotice({ light, category, excludedFaultId, tone }) {
  const { t } = useTranslation('records');
  const { formatDayAndTime } = useFormat();
  const fault = useLightFaults(light.airportId, light.id).find(
    (candidate) =>
      candidate.id !== excludedFaultId && candidate.category === category && isFaultUnresolved(candidate),
  );
  if (!fault) return null;
  return (
    <Notice
      tone={tone}
      title={t('fault.duplicate', { category: describeFaultCategory(t, category).label })}
      message={joinParts(
        getFaultStatusPill(t, fault.status).label,
        formatDayAndTime(fault.reportedAt),
        fault.reportedByName,
      )}
    />
  );
}
