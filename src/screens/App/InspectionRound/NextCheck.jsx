import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@components/atoms/Button';
import { Row } from '@components/atoms/Row';
import { Text } from '@components/atoms/Text';
import {
  countCheckedRows,
  findLastCheckedRow,
  findNextUncheckedRow,
} from '@domain/inspectionRound/checklist';
import { useStyles } from '@hooks/useStyles';
import { useTapGuard } from '@hooks/useTapGuard';
import { describeChecklistRow } from '@i18n/describeRound';

import { ChecklistRow } from './ChecklistRow';

function createStyles({ colors, radius, sizes, spacing }) {
  return {
    status: { minHeight: sizes.touchTarget, marginVertical: -spacing.xs },
    statusText: { flex: 1 },
    row: { flex: 1, borderWidth: 1, borderColor: colors.outline, borderRadius: radius.control },
  };
}

/** Offers the row after the one last ticked, so that a round can be driven without leaving the map. */
export function NextCheck({ airportId, rows, isCovered, onToggle }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation('round');
  const navigation = useNavigation();
  const [chosenKey, setChosenKey] = useState(null);
  const lastRow = findLastCheckedRow(rows);
  const row =
    rows.find(({ key, checkedAt }) => key === chosenKey && !checkedAt) ?? findNextUncheckedRow(rows, lastRow);
  const followingRow = findNextUncheckedRow(rows, row);
  const isGuarded = useTapGuard(`${lastRow?.key}/${isCovered}`);

  function undoLastCheck() {
    setChosenKey(lastRow.key);
    onToggle(lastRow);
  }

  return (
    <>
      <Row style={styles.status}>
        <View aria-live="polite" style={styles.statusText}>
          {lastRow && (
            <Text variant="label" weight="medium">
              {t('map.lastChecked', { title: describeChecklistRow(t, lastRow).title })}
            </Text>
          )}
          <Text variant="label" color="textSecondary">
            {t('checkedSummary', { checkedCount: countCheckedRows(rows), totalCount: rows.length })}
          </Text>
        </View>
        {lastRow && (
          <Button
            variant="text"
            size="compact"
            icon="undo"
            label={t('map.undo')}
            disabled={isGuarded}
            onPress={undoLastCheck}
          />
        )}
      </Row>
      {row ? (
        <Row>
          <ChecklistRow showsHeading row={row} isCovered={isCovered} onToggle={onToggle} style={styles.row} />
          {followingRow !== row && (
            <Button variant="outline" label={t('map.skip')} onPress={() => setChosenKey(followingRow.key)} />
          )}
        </Row>
      ) : (
        <Button
          icon="flag-checkered"
          label={t('finish.title')}
          onPress={() => navigation.navigate('FinishRound', { airportId })}
        />
      )}
    </>
  );
}
