import dayjs from 'dayjs';
import { useState } from 'react';
import { createPortal } from 'react-dom';

import { SystemDialog } from './SystemDialog';

function formatInputDate(date) {
  return date && dayjs(date).format('YYYY-MM-DD');
}

export function PreviewDatePicker({ value, minimumDate, maximumDate, onConfirm, onDismiss }) {
  const [dateText, setDateText] = useState(formatInputDate(value));

  function handleClose(buttonValue) {
    if (buttonValue === 'confirm') {
      onConfirm(dayjs(dateText).toDate());
    } else {
      onDismiss();
    }
  }

  return createPortal(
    <SystemDialog onClose={handleClose}>
      <p>Select a date</p>
      <input
        type="date"
        aria-label="Date"
        required
        value={dateText}
        min={formatInputDate(minimumDate)}
        max={formatInputDate(maximumDate)}
        onChange={(event) => setDateText(event.target.value)}
      />
      <menu>
        <button value="confirm">OK</button>
        <button value="cancel" formNoValidate>
          Cancel
        </button>
      </menu>
    </SystemDialog>,
    document.body,
  );
}
