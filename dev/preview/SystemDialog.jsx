import './preview.css';

/**
 * Stands in for a dialog of the phone's operating system.
 *
 * @param {{onClose: (value: string) => void}} props `value` is that of the pressed button, or empty.
 */
export function SystemDialog({ onClose, children }) {
  return (
    <dialog
      className="system-dialog"
      ref={(dialog) => dialog?.showModal()}
      onClose={(event) => onClose(event.target.returnValue)}
    >
      <form method="dialog">{children}</form>
    </dialog>
  );
}
