import { useTranslation } from 'react-i18next';

import { NoticeButton } from './NoticeButton';
import { useShowLightsOnMap } from './useShowLightsOnMap';

/** Counts the lights that the register assigns to no objective. A press opens them on the map. */
export function UnassessedLights({ lights }) {
  const { t } = useTranslation('overview');
  const showLightsOnMap = useShowLightsOnMap();
  if (lights.length === 0) return null;
  return (
    <NoticeButton
      tone="neutral"
      icon="help-circle-outline"
      title={t('unassessed.title', { count: lights.length })}
      message={t('unassessed.message')}
      onPress={() => showLightsOnMap(t('objectives:status.not_assessed'), lights)}
    />
  );
}
