import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@components/atoms/Button';
import { EmptyState } from '@components/molecules/EmptyState';
import { useAirports } from '@hooks/useAirports';
import { openAirport } from '@navigation/routes';
import { Screen } from '@screens/Screen';
import { spacing } from '@themes/tokens';

import { AirportList } from './AirportList';
import { RemoveAirportDialog } from './RemoveAirportDialog';

const styles = StyleSheet.create({
  emptyState: { marginVertical: 'auto', paddingVertical: spacing.xxl },
});

export function AirportsScreen({ navigation }) {
  const { t } = useTranslation('airports');
  const airports = useAirports();
  const isEmpty = airports.length === 0;
  const [isEditing, setIsEditing] = useState(false);
  const [airportToRemove, setAirportToRemove] = useState(null);

  function closeRemoveDialog() {
    setAirportToRemove(null);
    setIsEditing(false);
  }

  const editAction = {
    icon: isEditing ? 'check' : 'playlist-edit',
    label: t(isEditing ? 'common:done' : 'edit'),
    onPress: () => setIsEditing(!isEditing),
  };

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
      actions={isEmpty ? [] : [editAction]}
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
        <AirportList
          airports={airports}
          isEditing={isEditing}
          onOpen={({ id }) => openAirport(navigation, id)}
          onRemove={setAirportToRemove}
        />
      )}
      {airportToRemove && <RemoveAirportDialog airport={airportToRemove} onClose={closeRemoveDialog} />}
    </Screen>
  );
}
