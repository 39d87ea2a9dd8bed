import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@components/atoms/Button';
import { Row } from '@components/atoms/Row';
import { canCloseFault, canReopenFault, isFaultUnresolved } from '@domain/faults';
import { useAirportUser } from '@hooks/useAirportUser';

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });

/** The next steps that the fault's status and the user's role allow. */
export function FaultButtons({ airportId, fault }) {
  const { t } = useTranslation('faults');
  const navigation = useNavigation();
  const user = useAirportUser(airportId);
  const { id: faultId, lightId, category, severity } = fault;
  const openForm = (routeName, params) => navigation.navigate(routeName, { airportId, lightId, ...params });

  const buttons = [
    isFaultUnresolved(fault) && {
      icon: 'wrench',
      label: t('detail.recordAction'),
      onPress: () => openForm('ActionForm', { faultId }),
    },
    canReopenFault(fault) && {
      variant: 'outline',
      icon: 'restore',
      label: t('detail.reopen'),
      onPress: () => openForm('FaultStatusForm', { faultId, kind: 'fault_reopen' }),
    },
    canCloseFault(fault, user) && {
      icon: 'lock-check-outline',
      label: t('detail.close'),
      onPress: () => openForm('FaultStatusForm', { faultId, kind: 'fault_close' }),
    },
    fault.status === 'closed' && {
      variant: 'outline',
      icon: 'alert-outline',
      label: t('syncStatus:reportAsNewFault'),
      onPress: () => openForm('FaultForm', { category, severity }),
    },
  ];

  return (
    <Row isSpread>
      {buttons.filter(Boolean).map((button) => (
        <Button key={button.label} {...button} style={styles.button} />
      ))}
    </Row>
  );
}
