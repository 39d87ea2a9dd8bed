import { useTranslation } from 'react-i18next';

import { Row } from '@components/atoms/Row';
import { DayButton } from '@components/organisms/DayButton';

export function DayRangeButtons({ value: { firstDay, lastDay }, currentTime, onChange, style }) {
  const { t } = useTranslation('airportHistory', { keyPrefix: 'period' });
  return (
    <Row isSpread style={style}>
      <DayButton
        label={t('firstDay')}
        value={firstDay}
        maximumTime={lastDay}
        onChange={(day) => onChange({ firstDay: day, lastDay })}
      />
      <DayButton
        label={t('lastDay')}
        value={lastDay}
        minimumTime={firstDay}
        maximumTime={currentTime}
        onChange={(day) => onChange({ firstDay, lastDay: day })}
      />
    </Row>
  );
}
