import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@components/atoms/Card';
import { Text } from '@components/atoms/Text';
import { SegmentedControl } from '@components/molecules/SegmentedControl';
import { TitleRow } from '@components/molecules/TitleRow';
import { getElementSystemLabel } from '@i18n/describeObjective';
import { joinParts } from '@i18n/joinParts';
import { spacing } from '@themes/tokens';

import { ElementRow } from './ElementRow';
import { BAR_MIN_PERCENT } from './ObjectiveBar';
import { createStatusOption, getStatusPill } from './statusAppearance';

const styles = StyleSheet.create({ card: { gap: spacing.sm } });

function sortBelowFirst(parts) {
  return [...parts].sort((first, second) => (second.status === 'below') - (first.status === 'below'));
}

/** Selects one of `parts` by `keyField`. It starts on the first below objective, and stays there after a repair. */
function useSelectedPart(parts, keyField) {
  const [key, setKey] = useState(() => sortBelowFirst(parts)[0][keyField]);
  return [parts.find((part) => part[keyField] === key) ?? parts[0], setKey];
}

function Operations({ operations }) {
  const { t } = useTranslation('overview');
  const [{ operation, elements }, selectOperation] = useSelectedPart(operations, 'operation');
  const options = operations.map(({ operation: value, status }) =>
    createStatusOption(t, { value, status, label: t(`objectives:operation.${value}`) }),
  );
  return (
    <>
      {options.length > 1 && (
        <SegmentedControl
          label={t('operation')}
          options={options}
          value={operation}
          onChange={selectOperation}
        />
      )}
      <Text variant="label" color="textSecondary">
        {joinParts(
          options.length === 1 && options[0].label,
          t('paragraph', { paragraph: elements[0].objective.paragraph }),
          t('barRange', { minPercent: BAR_MIN_PERCENT }),
        )}
      </Text>
      {sortBelowFirst(elements).map((element) => (
        <ElementRow key={element.id} element={element} title={getElementSystemLabel(t, element)} />
      ))}
      <Text variant="caption" color="textSecondary">
        {t('disclaimer')}
      </Text>
    </>
  );
}

/** Shows one of `directions`, at least one, at a time, and one of its operations. */
export function RunwayServiceability({ directions }) {
  const { t } = useTranslation('overview');
  const [direction, selectDirection] = useSelectedPart(directions, 'designator');
  const { designator, operations } = direction;
  const options = directions.map(({ designator: value, status }) =>
    createStatusOption(t, { value, status, label: value }),
  );
  return (
    <>
      <SegmentedControl
        label={t('direction')}
        options={options}
        value={designator}
        onChange={selectDirection}
      />
      <Card style={styles.card}>
        <TitleRow title={t('runwayTitle', { designator })} pill={getStatusPill(t, direction.status)} />
        {operations.length > 0 ? (
          <Operations key={designator} operations={operations} />
        ) : (
          <Text color="textSecondary">{t('noOperations')}</Text>
        )}
      </Card>
    </>
  );
}
