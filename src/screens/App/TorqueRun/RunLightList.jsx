import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CardLine, ListCard } from '@components/molecules/ListCard';
import { describeLight } from '@i18n/describeLight';
import { spacing } from '@themes/tokens';

export const STATUS_APPEARANCES = {
  pending: { tone: 'info', icon: 'wrench' },
  done: { tone: 'success', icon: 'check' },
  out_of_range: { tone: 'warning', icon: 'alert' },
  partial: { tone: 'warning', icon: 'nut' },
  skipped: { tone: 'neutral', icon: 'skip-next-outline' },
  refused: { tone: 'danger', icon: 'alert-circle' },
  dropped: { tone: 'neutral', icon: 'check' },
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  card: { marginBottom: spacing.sm },
});

/** Lists the lights at `indexes` of the run's route with their statuses. Other props go to the list. */
export function RunLightList({ run, indexes, onSelect, ...listProps }) {
  const { t } = useTranslation('torqueRun');

  function renderLight({ item: index }) {
    const light = run.route[index];
    const status = run.statuses[index];
    const description = describeLight(t, light);
    const pill = { ...STATUS_APPEARANCES[status], label: t(`status.${status}`) };
    return (
      <ListCard title={light.code} pill={pill} onPress={() => onSelect(index)} style={styles.card}>
        {description ? <CardLine>{description}</CardLine> : null}
        {index === run.currentIndex && (
          <CardLine icon="map-marker" iconColor="primary" color="primary" weight="bold">
            {t('list.current')}
          </CardLine>
        )}
      </ListCard>
    );
  }

  return (
    <FlashList
      data={indexes}
      keyExtractor={String}
      renderItem={renderLight}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}
