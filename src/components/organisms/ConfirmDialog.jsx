import { useTranslation } from 'react-i18next';

import { Notice } from '@components/molecules/Notice';
import { useCommand } from '@hooks/useCommand';
import { useErrorMessage } from '@hooks/useErrorMessage';

import { Dialog } from './Dialog';

/** Asks before a destructive step. It calls `onClose` once `onConfirm` succeeds, and shows a failure. */
export function ConfirmDialog({ title, message, confirmLabel, cancelLabel, onConfirm, onClose, children }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const confirm = useCommand(async () => {
    await onConfirm();
    onClose();
  });
  const actions = [
    { label: cancelLabel ?? t('cancel'), onPress: onClose },
    { label: confirmLabel, variant: 'dangerOutline', isBusy: confirm.isRunning, onPress: confirm.run },
  ];
  return (
    <Dialog title={title} message={message} actions={actions} onDismiss={onClose}>
      {children}
      {confirm.error && <Notice tone="danger" message={getErrorMessage(confirm.error)} />}
    </Dialog>
  );
}
