import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { Notice } from '@components/molecules/Notice';
import { useAdapters } from '@context/AdaptersContext';
import { getStepMetres } from '@domain/torqueRun/stops';
import { useFormat } from '@hooks/useFormat';
import { getLightKind } from '@i18n/describeLight';
import { describeRequiredTorque } from '@i18n/describeTorque';
import { joinParts } from '@i18n/joinParts';

const NEXT_LIGHT = { tone: 'info', icon: 'arrow-right', labelKey: 'stop.next', command: 'goToNextLight' };

/** A stop without a `command` is cleared in the wrench form. */
const STOPS = {
  removed: NEXT_LIGHT,
  torqued: NEXT_LIGHT,
  done: NEXT_LIGHT,
  jump: { icon: 'map-marker-check', labelKey: 'stop.arrived', command: 'confirmArrival' },
  idle: { icon: 'wrench', labelKey: 'wrench.set' },
  requirement: { icon: 'wrench', labelKey: 'wrench.set' },
};

function describeRequirement({ t, format }, light) {
  const { requiredTorqueNm, boltCount } = light;
  const kind = requiredTorqueNm === null && getLightKind(t, light);
  return joinParts(
    kind,
    describeRequiredTorque({ t, format }, requiredTorqueNm),
    boltCount && t('history:bolts', { count: boltCount }),
  );
}

function describeStop({ t, format }, reason, { route, steps, currentIndex }) {
  const light = route[currentIndex];
  if (reason === 'requirement') {
    return { title: t('differentRequirement'), message: describeRequirement({ t, format }, light) };
  }
  if (reason === 'jump') {
    const metres = getStepMetres(route, steps.at(-1));
    const title =
      metres === null ? t('stop.jump') : t('stop.jumpDistance', { distance: format.formatDistance(metres) });
    return { title, message: t('stop.checkLight') };
  }
  if (reason === 'idle') return { title: t('stop.idle'), message: t('stop.checkWrench') };
  const time = light?.lastTorqueAt && format.formatTime(light.lastTorqueAt);
  return { title: t(`stop.${reason}`, { time }), message: t('stop.nothingToRecord') };
}

/** Takes the place of the confirm button, with a warning haptic, until the engineer has dealt with `reason`. */
export function RunStop({ run, reason, disabled, runCommand, onSetWrench }) {
  const { t } = useTranslation('torqueRun');
  const format = useFormat();
  const { haptics } = useAdapters();
  useEffect(() => {
    haptics.notifyWarning();
  }, [haptics, reason, run.currentIndex]);

  const { tone, icon, labelKey, command } = STOPS[reason];
  const clearStop = command ? () => runCommand((commands) => commands[command]()) : onSetWrench;
  return (
    <>
      <Notice tone={tone} {...describeStop({ t, format }, reason, run)} />
      <Button icon={icon} label={t(labelKey)} disabled={disabled} onPress={clearStop} />
    </>
  );
}
