import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@components/atoms/Button';
import { FormCard } from '@components/molecules/FormCard';
import { LoadingState } from '@components/molecules/LoadingState';
import { Notice } from '@components/molecules/Notice';
import { useAdapters } from '@context/AdaptersContext';
import { useRuntime } from '@context/RuntimeContext';
import { MAX_PHOTO_COUNT } from '@domain/photos';
import { useCommand } from '@hooks/useCommand';
import { useErrorMessage } from '@hooks/useErrorMessage';

import { ConfirmDialog } from './ConfirmDialog';
import { Dialog } from './Dialog';
import { PhotoGrid } from './PhotoGrid';

function SourceDialog({ isBusy, onSelect, onDismiss }) {
  const { t } = useTranslation('photos');
  const actions = [
    { icon: 'camera-outline', label: t('camera'), onPress: () => onSelect('camera') },
    { icon: 'image-outline', label: t('gallery'), variant: 'outline', onPress: () => onSelect('gallery') },
    { label: t('common:cancel'), variant: 'text', onPress: onDismiss },
  ];
  return (
    <Dialog title={t('addTitle')} actions={isBusy ? [] : actions} onDismiss={onDismiss}>
      {isBusy && <LoadingState message={t('preparing')} />}
    </Dialog>
  );
}

function AddPhotoError({ error }) {
  const { t } = useTranslation('photos');
  const { openSystemSettings } = useAdapters();
  const getErrorMessage = useErrorMessage();
  return (
    <>
      <Notice title={getErrorMessage(error)} message={t('savesWithoutPhotos')} />
      {error.code === 'camera_denied' && (
        <Button
          variant="outline"
          size="compact"
          icon="cog-outline"
          label={t('camera:openSettings')}
          onPress={() => openSystemSettings()}
        />
      )}
    </>
  );
}

/** The photos of a form. `onChange` receives the new list of keys, and is never called after unmounting. */
export function PhotoPicker({ airportId, photoKeys, onChange }) {
  const { t } = useTranslation('photos');
  const { photos } = useRuntime();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [keyToRemove, setKeyToRemove] = useState(null);

  // The camera can stay open for minutes, so its result goes to the props of the latest render.
  const appendKeyRef = useRef(null);
  useEffect(() => {
    appendKeyRef.current = (photoKey) => onChange([...photoKeys, photoKey]);
    return () => {
      appendKeyRef.current = null;
    };
  });

  const addPhoto = useCommand(async (source) => {
    try {
      const photoKey = await photos.addPhoto({ source });
      if (photoKey) appendKeyRef.current?.(photoKey);
    } finally {
      // iOS presents its picker from the dialog, and would dismiss both if the dialog closed earlier.
      setIsChoosingSource(false);
    }
  });

  function openSourceDialog() {
    Keyboard.dismiss();
    setIsChoosingSource(true);
  }

  return (
    <FormCard title={t('title')} hint={t('counter', { number: photoKeys.length, total: MAX_PHOTO_COUNT })}>
      {addPhoto.error && <AddPhotoError error={addPhoto.error} />}
      <PhotoGrid
        airportId={airportId}
        photoKeys={photoKeys}
        onAdd={photoKeys.length < MAX_PHOTO_COUNT ? openSourceDialog : undefined}
        onRemove={setKeyToRemove}
      />
      {isChoosingSource && (
        <SourceDialog
          isBusy={addPhoto.isRunning}
          onSelect={addPhoto.run}
          onDismiss={() => setIsChoosingSource(false)}
        />
      )}
      {keyToRemove && (
        <ConfirmDialog
          title={t('removeTitle')}
          confirmLabel={t('confirmRemove')}
          cancelLabel={t('keep')}
          onConfirm={() => onChange(photoKeys.filter((photoKey) => photoKey !== keyToRemove))}
          onClose={() => setKeyToRemove(null)}
        />
      )}
    </FormCard>
  );
}
