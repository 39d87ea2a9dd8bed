import { useTranslation } from 'react-i18next';

import { Text } from '@components/atoms/Text';
import { useRuntime } from '@context/RuntimeContext';
import { getPaceMs } from '@domain/torqueRun/pace';
import { useFormat } from '@hooks/useFormat';
import { joinParts } from '@i18n/joinParts';
import { BAR_FONT_SCALE_LIMIT } from '@themes/tokens';

const MINUTE_MS = 60_000;
// Beyond one shift, a finishing time means nothing.
const MAX_FORECAST_MINUTES = 8 * 60;

export function PaceLine({ steps, pendingCount }) {
  const { t } = useTranslation('torqueRun', { keyPrefix: 'pace' });
  const { formatTime } = useFormat();
  const { clock } = useRuntime();
  const paceMs = getPaceMs(steps);

  function describePace() {
    const minutes = Math.ceil((paceMs * pendingCount) / MINUTE_MS);
    const forecast =
      minutes > MAX_FORECAST_MINUTES
        ? [t('hoursLeft', { hours: Math.round(minutes / 60) })]
        : [
            t('minutesLeft', { minutes }),
            t('finish', { time: formatTime(clock.getTime() + minutes * MINUTE_MS) }),
          ];
    return joinParts(t('perLight', { seconds: Math.round(paceMs / 1000) }), ...forecast);
  }

  return (
    <Text
      variant="label"
      weight="medium"
      color="textSecondary"
      align="center"
      maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
    >
      {paceMs === null ? t('unknown') : describePace()}
    </Text>
  );
}
