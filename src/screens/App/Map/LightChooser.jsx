import { useTranslation } from 'react-i18next';

import { Dialog } from '@components/organisms/Dialog';

import { LightCard } from './LightCard';

/** Asks which of several `lights` under one tap was meant. */
export function LightChooser({ lights, view, onChoose, onDismiss }) {
  const { t } = useTranslation('map');
  return (
    <Dialog
      title={t('chooser.title')}
      message={t('chooser.message')}
      actions={[{ label: t('common:cancel'), variant: 'outline', onPress: onDismiss }]}
      onDismiss={onDismiss}
    >
      {lights.map((light) => (
        <LightCard key={light.id} light={light} view={view} onPress={onChoose} />
      ))}
    </Dialog>
  );
}
