import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@components/organisms/Dialog';
import { canReopenFault } from '@domain/faults';
import { describeFaultCategory } from '@i18n/describeFault';

/** Asks what becomes of a fault whose resolution was voided. A closed fault can only be reported again. */
export function ReopenOffer({ fault }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: faultId, airportId, lightId, category, severity, status } = fault;
  const getText = (key) =>
    t(`records:record_void.offer.${status}.${key}`, { category: describeFaultCategory(t, category).label });
  const declineOffer = () => navigation.goBack();

  function acceptOffer() {
    if (canReopenFault(fault))
      navigation.replace('FaultStatusForm', { airportId, lightId, faultId, kind: 'fault_reopen' });
    else navigation.replace('FaultForm', { airportId, lightId, category, severity });
  }

  const actions = [
    { label: getText('accept'), onPress: acceptOffer },
    { label: getText('decline'), variant: 'outline', onPress: declineOffer },
  ];
  return (
    <Dialog
      title={getText('title')}
      message={getText('message')}
      actions={actions}
      onDismiss={declineOffer}
    />
  );
}
