import { useTranslation } from 'react-i18next';

import { Dialog } from '@components/organisms/Dialog';

import { LightCard } from './LightCard';

/** Asks which of several `lights` is meant. `renderDetail(light)` replaces the details of a light's card. */
export function LightChooser({ title, message, lights, view, renderDetail, onChoose, onDismiss }) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={title ?? t('map:chooser.title')}
      message={message ?? t('map:chooser.message')}
      actions={[{ label: t('cancel'), variant: 'outline', onPress: onDismiss }]}
      onDismiss={onDismiss}
    >
      {lights.map((light) => (
        <LightCard key={light.id} light={light} view={view} onPress={onChoose}>
          {renderDetail?.(light)}
        </LightCard>
      ))}
    </Dialog>
  );
}
