import { useTranslation } from 'react-i18next';
import { SwipeListView } from 'react-native-swipe-list-view';

import { Icon } from '@components/atoms/Icon';
import { Row } from '@components/atoms/Row';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useStyles } from '@hooks/useStyles';
import { BAR_FONT_SCALE_LIMIT, spacing } from '@themes/tokens';

import { AirportCard } from './AirportCard';

const SWIPE_BUTTON_WIDTH = 96;
// The library's default of 2 points would turn a gloved tap into a swipe.
const SWIPE_START_DISTANCE = 16;

function createStyles({ colors, radius }) {
  return {
    list: { gap: spacing.sm, padding: spacing.md },
    swipeButton: {
      flex: 1,
      alignSelf: 'flex-end',
      alignItems: 'center',
      justifyContent: 'center',
      width: SWIPE_BUTTON_WIDTH,
      margin: 1,
      borderRadius: radius.card,
      backgroundColor: colors.danger,
    },
    hint: { justifyContent: 'center' },
    hintText: { flexShrink: 1 },
  };
}

/** Hidden from screen readers, which get the same command from the list's edit mode. */
function SwipeButton({ onPress }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation('airports');
  return (
    <Touchable aria-hidden focusable={false} onPress={onPress} style={styles.swipeButton}>
      <Icon name="trash-can-outline" color="onDanger" />
      <Text weight="bold" color="onDanger" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
        {t('remove.button')}
      </Text>
    </Touchable>
  );
}

function SwipeHint() {
  const styles = useStyles(createStyles);
  const { t } = useTranslation('airports');
  return (
    <Row style={styles.hint}>
      <Icon name="gesture-swipe-left" size={20} color="textSecondary" />
      <Text variant="label" color="textSecondary" style={styles.hintText}>
        {t('remove.hint')}
      </Text>
    </Row>
  );
}

export function AirportList({ airports, isEditing, onOpen, onRemove }) {
  const styles = useStyles(createStyles);

  function renderCard({ item: airport }) {
    return (
      <AirportCard
        airport={airport}
        onPress={() => onOpen(airport)}
        onRemove={isEditing ? () => onRemove(airport) : undefined}
      />
    );
  }

  function renderSwipeButton({ item: airport }, rowsByKey) {
    function handlePress() {
      rowsByKey[airport.id].closeRow();
      onRemove(airport);
    }
    return <SwipeButton onPress={handlePress} />;
  }

  return (
    <SwipeListView
      disableRightSwipe
      disableHiddenLayoutCalculation
      data={airports}
      keyExtractor={({ id }) => id}
      renderItem={renderCard}
      renderHiddenItem={renderSwipeButton}
      extraData={isEditing}
      rightOpenValue={-(SWIPE_BUTTON_WIDTH + spacing.sm)}
      directionalDistanceChangeThreshold={SWIPE_START_DISTANCE}
      ListFooterComponent={SwipeHint}
      contentContainerStyle={styles.list}
    />
  );
}
