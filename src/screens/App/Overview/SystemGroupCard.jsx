import { useTranslation } from 'react-i18next';

import { Card } from '@components/atoms/Card';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { TitleRow } from '@components/molecules/TitleRow';
import { combineStatuses } from '@domain/serviceability/assessElement';
import { joinParts } from '@i18n/joinParts';

import { ElementRow } from './ElementRow';
import { getStatusPill } from './statusAppearance';
import { useShowLightsOnMap } from './useShowLightsOnMap';

function needsAttention({ status, outLights, spareCount }) {
  return status !== 'meets' || (outLights.length > 0 && spareCount === 0);
}

/**
 * Sums up all stop bars, taxiway centre lines or PAPIs, and lists only those that need attention.
 *
 * @param {object} props
 * @param {string} [props.condition] When the objective applies, if not always.
 */
export function SystemGroupCard({ title, condition, elements }) {
  const { t } = useTranslation('overview');
  const showLightsOnMap = useShowLightsOnMap();
  const heading = <TitleRow title={title} pill={getStatusPill(t, combineStatuses(elements))} />;
  if (elements.length === 0) {
    return (
      <Card>
        {heading}
        <Text color="textSecondary">{t('element.noLights')}</Text>
      </Card>
    );
  }
  const metCount = elements.filter(({ status }) => status === 'meets').length;
  const unorderedCount = elements.reduce((sum, element) => sum + element.unorderedCount, 0);
  const outCount = elements.reduce((sum, element) => sum + element.outLights.length, 0);
  const notes = joinParts(
    t('paragraph', { paragraph: elements[0].objective.paragraph }),
    condition,
    unorderedCount > 0 && t('element.unordered', { count: unorderedCount }),
  );
  return (
    <Card>
      <Touchable
        onPress={() =>
          showLightsOnMap(
            title,
            elements.flatMap(({ lights }) => lights),
          )
        }
      >
        {heading}
        <Text>
          {joinParts(
            t('groups.metCount', { metCount, totalCount: elements.length }),
            outCount > 0 && t('element.out', { count: outCount }),
          )}
        </Text>
        <Text variant="label" color="textSecondary">
          {notes}
        </Text>
      </Touchable>
      {elements.filter(needsAttention).map((element) => (
        <ElementRow key={element.id} element={element} title={element.designator} />
      ))}
    </Card>
  );
}
