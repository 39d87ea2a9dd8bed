import { useTranslation } from 'react-i18next';

import { Icon } from '@components/atoms/Icon';
import { StatusPill } from '@components/atoms/StatusPill';
import { Text } from '@components/atoms/Text';
import { CardLine, ListCard } from '@components/molecules/ListCard';
import { useFormat } from '@hooks/useFormat';
import { describeFaultCategory, describeFaultSeverity, getFaultStatusPill } from '@i18n/describeFault';
import { getSyncStatePill } from '@i18n/describeRecord';
import { joinParts } from '@i18n/joinParts';

function PhotoCount({ count }) {
  if (count === 0) return null;
  return (
    <Text variant="label" color="textSecondary">
      <Icon name="camera-outline" size={16} color="textSecondary" /> {count}
    </Text>
  );
}

export function FaultCard({ fault, onPress }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  const category = describeFaultCategory(t, fault.category);
  const severity = describeFaultSeverity(t, fault.severity);
  const statusPill = getFaultStatusPill(t, fault.status);
  const syncPill = getSyncStatePill(t, fault.syncState);
  const byline = joinParts(formatDayAndTime(fault.reportedAt), fault.reportedByName);
  const photoCount = fault.photoKeys.length;
  const photosLabel = photoCount > 0 && t('history:photos', { count: photoCount });
  const isHighSeverity = fault.severity === 'high';

  return (
    <ListCard
      accessible
      aria-label={joinParts(
        fault.lightCode,
        statusPill.label,
        category.label,
        severity,
        byline,
        photosLabel,
        syncPill?.label,
      )}
      title={fault.lightCode}
      pill={statusPill}
      onPress={onPress}
    >
      <CardLine icon={category.icon} iconColor="primary">
        <Text weight="medium">{category.label}</Text>
        {' · '}
        <Text
          weight={isHighSeverity ? 'medium' : 'regular'}
          color={isHighSeverity ? 'danger' : 'textSecondary'}
        >
          {severity}
        </Text>
      </CardLine>
      <CardLine
        variant="label"
        trailing={syncPill ? <StatusPill {...syncPill} /> : <PhotoCount count={photoCount} />}
      >
        {byline}
      </CardLine>
    </ListCard>
  );
}
