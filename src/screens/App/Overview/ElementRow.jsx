import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@components/atoms/Row';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { describeShortfalls, getElementSystemLabel } from '@i18n/describeObjective';
import { joinParts } from '@i18n/joinParts';
import { spacing } from '@themes/tokens';

import { NoticeButton } from './NoticeButton';
import { ObjectiveBar } from './ObjectiveBar';
import { useShowLightsOnMap } from './useShowLightsOnMap';

const MAX_LISTED_SHORTFALLS = 3;
// With lights out and at most this many to spare, an element is close to its objective.
const LOW_SPARE_COUNT = 2;

const styles = StyleSheet.create({ container: { gap: spacing.xs }, title: { flex: 1 } });

function getTone({ status, outLights, spareCount }) {
  if (status === 'below') return 'danger';
  if (status === 'not_assessed') return 'neutral';
  return outLights.length > 0 && (spareCount ?? 0) <= LOW_SPARE_COUNT ? 'warning' : 'success';
}

function describeMargin(t, { status, outLights, spareCount }) {
  if (status === 'meets' && spareCount !== null) return t('element.spare', { count: spareCount });
  return joinParts(
    status === 'not_assessed' && t('objectives:status.not_assessed'),
    t('element.out', { count: outLights.length }),
  );
}

function describeLimit(t, { minPercent, maxOutCount }) {
  if (minPercent) return t('element.minPercent', { minPercent });
  return maxOutCount ? t('element.maxOutCount', { maxOutCount }) : t('element.noPair');
}

function ShortfallNotice({ element }) {
  const { t } = useTranslation('overview');
  const showLightsOnMap = useShowLightsOnMap();
  const shortfalls = describeShortfalls(t, element);
  const lines = shortfalls.slice(0, MAX_LISTED_SHORTFALLS);
  if (shortfalls.length > lines.length)
    lines.push(t('element.moreShortfalls', { count: shortfalls.length - lines.length }));
  const causes = [...element.adjacentPairs.flat(), ...(element.spareCount < 0 ? element.outLights : [])];
  return (
    <NoticeButton
      tone="danger"
      icon="alert"
      title={t('objectives:status.below')}
      message={lines.join('\n')}
      onPress={() => showLightsOnMap(joinParts(element.designator, t('element.outLights')), causes)}
    />
  );
}

function ElementFigures({ element, title }) {
  const { t } = useTranslation('overview');
  const { lights, outLights, percent, objective, unorderedCount, unassignedOutLights } = element;
  const tone = getTone(element);
  const counts = { serviceableCount: lights.length - outLights.length, lightCount: lights.length };
  return (
    <>
      <Row>
        <Text weight="bold" style={styles.title}>
          {title} <Text color="textSecondary">{t('element.count', counts)}</Text>
        </Text>
        {objective.minPercent && <Text weight="bold">{t('element.percent', { percent })}</Text>}
      </Row>
      {objective.minPercent && (
        <ObjectiveBar percent={percent} minPercent={objective.minPercent} tone={tone} />
      )}
      <Row isSpread>
        <Text variant="label" weight="medium" color={tone === 'danger' || tone === 'warning' ? tone : 'text'}>
          {describeMargin(t, element)}
        </Text>
        <Text variant="label" color="textSecondary">
          {describeLimit(t, objective)}
        </Text>
      </Row>
      {unassignedOutLights.length > 0 && (
        <Text variant="label" color="textSecondary">
          {t('element.unassigned', { count: unassignedOutLights.length })}
        </Text>
      )}
      {unorderedCount > 0 && (
        <Text variant="label" color="textSecondary">
          {t('element.unordered', { count: unorderedCount })}
        </Text>
      )}
    </>
  );
}

/**
 * Shows one element against its objective. A press opens its lights on the map.
 *
 * @param {{element: import('@domain/serviceability/assessElement').Element, title: string}} props
 */
export function ElementRow({ element, title }) {
  const { t } = useTranslation('overview');
  const showLightsOnMap = useShowLightsOnMap();
  if (element.lights.length === 0) {
    return (
      <View accessible>
        <Text weight="bold">{title}</Text>
        <Text variant="label" color="textSecondary">
          {t('element.noLights')}
        </Text>
      </View>
    );
  }
  const filterLabel = joinParts(element.designator, getElementSystemLabel(t, element));
  return (
    <View style={styles.container}>
      <Touchable onPress={() => showLightsOnMap(filterLabel, element.lights)}>
        <ElementFigures element={element} title={title} />
      </Touchable>
      {element.status === 'below' && <ShortfallNotice element={element} />}
    </View>
  );
}
