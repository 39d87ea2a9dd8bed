import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@components/atoms/Button';
import { EmptyState } from '@components/molecules/EmptyState';
import { useAirports } from '@hooks/useAirports';
import { openAirport } from '@navigation/routes';
import { Screen } from '@screens/Screen';
import { spacing } from '@themes/tokens';

import { AirportCard } from './AirportCard';

const styles = StyleSheet.create({
  list: { gap: spacing.sm, padding: spacing.md },
  emptyState: { marginVertical: 'auto', paddingVertical: spacing.xxl },
});

export function AirportsScreen({ navigation }) {
  const { t } = useTranslation('airports');
  const airports = useAirports();
  const isEmpty = airports.length === 0;

  const scanButton = (
    <Button
      icon="qrcode-scan"
      label={t(isEmpty ? 'empty.scan' : 'scan')}
      onPress={() => navigation.navigate('ScanQr')}
    />
  );

  return (
    <Screen
      title={t('title')}
      subtitle={isEmpty ? undefined : t('subtitle', { count: airports.length })}
      navigationIcon="menu"
      isScrollable={isEmpty}
      footer={scanButton}
    >
      {isEmpty ? (
        <EmptyState
          icon="qrcode-scan"
          title={t('empty.title')}
          message={t('empty.message')}
          style={styles.emptyState}
        />
      ) : (
        <FlatList
          data={airports}
          renderItem={({ item }) => (
            <AirportCard airport={item} onPress={() => openAirport(navigation, item.id)} />
          )}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}
