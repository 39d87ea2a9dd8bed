import { useTranslation } from 'react-i18next';

import { Text } from '@components/atoms/Text';
import { CardLine, ListCard } from '@components/molecules/ListCard';
import { PhotoGrid } from '@components/organisms/PhotoGrid';
import { describeFaultCategory, describeFaultSeverity, getFaultStatusPill } from '@i18n/describeFault';
import { joinParts } from '@i18n/joinParts';

/** The fault's current status, and what its first report said. */
export function FaultSummary({ airportId, fault: { category, severity, status, description, photoKeys } }) {
  const { t } = useTranslation();
  const photosLabel = photoKeys.length > 0 && t('history:photos', { count: photoKeys.length });
  return (
    <ListCard title={describeFaultCategory(t, category).label} pill={getFaultStatusPill(t, status)}>
      <CardLine>{joinParts(describeFaultSeverity(t, severity), photosLabel)}</CardLine>
      {description ? <Text selectable>{description}</Text> : null}
      <PhotoGrid airportId={airportId} photoKeys={photoKeys} />
    </ListCard>
  );
}
