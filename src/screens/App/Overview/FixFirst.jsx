import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { CardLine, ListCard } from '@components/molecules/ListCard';
import { SectionHeading } from '@components/molecules/SectionHeading';
import { useAirportId } from '@context/AirportContext';
import { listFixFirst } from '@domain/serviceability/fixFirst';
import { describeElement } from '@i18n/describeObjective';

const INITIAL_ITEM_COUNT = 3;
const PAGE_SIZE = 10;

function RepairCard({
  repair: {
    light,
    objectives: [{ element, repairCount }, ...others],
  },
}) {
  const { t } = useTranslation('overview');
  const navigation = useNavigation();
  const airportId = useAirportId();
  // Without a fault, the light is out because of its photometric reading.
  const screen = light.faultState === 'none' ? 'Photometric' : 'Asset';
  return (
    <ListCard
      title={light.code}
      stripeTone="danger"
      onPress={() => navigation.navigate('LightDetail', { airportId, lightId: light.id, screen })}
    >
      <CardLine>{t('fixFirst.restores', { count: repairCount })}</CardLine>
      <CardLine color="text" weight="medium">
        {describeElement(t, element)}
      </CardLine>
      {others.length > 0 && <CardLine>{t('fixFirst.moreObjectives', { count: others.length })}</CardLine>}
    </ListCard>
  );
}

/** Lists the lights whose repair restores one of `elements`. It is absent while none is below its objective. */
export function FixFirst({ elements }) {
  const { t } = useTranslation('overview');
  const repairs = useMemo(() => listFixFirst(elements), [elements]);
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
  if (repairs.length === 0) return null;
  return (
    <>
      <SectionHeading
        icon="wrench"
        title={t('fixFirst.title')}
        caption={t('lights:count', { count: repairs.length })}
      />
      {repairs.slice(0, visibleCount).map((repair) => (
        <RepairCard key={repair.light.id} repair={repair} />
      ))}
      {repairs.length > visibleCount && (
        <Button
          variant="outline"
          size="compact"
          label={t('fixFirst.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
