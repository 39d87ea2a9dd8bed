import { useTranslation } from 'react-i18next';

import { joinParts } from '@i18n/joinParts';

import { NoticeButton } from './NoticeButton';
import { useShowLightsOnMap } from './useShowLightsOnMap';

/** Counts the lights that the register assigns to no objective. A press opens them on the map. */
export function UnassessedLights({ lights, outCount }) {
  const { t } = useTranslation('overview');
  const showLightsOnMap = useShowLightsOnMap();
  if (lights.length === 0) return null;
  return (
    <NoticeButton
      tone={outCount > 0 ? 'warning' : 'neutral'}
      icon="help-circle-outline"
      title={joinParts(
        t('unassessed.title', { count: lights.length }),
        outCount > 0 && t('unassessed.out', { count: outCount }),
      )}
      message={t('unassessed.message')}
      onPress={() => showLightsOnMap(t('objectives:status.not_assessed'), lights)}
    />
  );
}
