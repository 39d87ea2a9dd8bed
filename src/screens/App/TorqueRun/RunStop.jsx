import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { Notice } from '@components/molecules/Notice';
import { useAdapters } from '@context/AdaptersContext';
import { TORQUE_TOLERANCE_PERCENT } from '@domain/torque';
import { useFormat } from '@hooks/useFormat';
import { joinParts } from '@i18n/joinParts';

function RequirementNotice({ light: { requiredTorqueNm, boltCount } }) {
  const { t } = useTranslation('torqueRun');
  const { formatTorque } = useFormat();
  const torque =
    requiredTorqueNm === null
      ? t('lightDetail:torque.noRequiredTorque')
      : t('records:torque.required', {
          torque: formatTorque(requiredTorqueNm),
          tolerance: TORQUE_TOLERANCE_PERCENT,
        });
  const bolts = boltCount === null ? t('noBoltCount') : t('history:bolts', { count: boltCount });
  return <Notice title={t('differentRequirement')} message={joinParts(torque, bolts)} />;
}

/** Takes the place of the confirm button, with a warning haptic, until the engineer has dealt with `reason`. */
export function RunStop({ reason, light, disabled, onResolve }) {
  const { t } = useTranslation('torqueRun');
  const { haptics } = useAdapters();
  useEffect(() => {
    haptics.notifyWarning();
  }, [haptics, reason]);

  const isRequirement = reason === 'requirement';
  return (
    <>
      {isRequirement ? (
        <RequirementNotice light={light} />
      ) : (
        <Notice tone="info" title={t(`stop.${reason}`)} message={t('stop.nothingToRecord')} />
      )}
      <Button
        icon={isRequirement ? 'wrench' : 'arrow-right'}
        label={t(isRequirement ? 'wrench.set' : 'stop.next')}
        disabled={disabled}
        onPress={onResolve}
      />
    </>
  );
}
