import DateTimePicker from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { ThemeContext } from '@context/ThemeContext';
import { pressButton } from '@dev/testing/pressButton';
import { createI18n } from '@i18n/createI18n';
import { lightTheme } from '@themes/themes';

import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const i18n = createI18n('en-GB');

function createPicker(callbacks) {
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={lightTheme}>
        <IosDatePicker value={new Date(2027, 0, 1)} {...callbacks} />
      </ThemeContext>
    </I18nextProvider>
  );
}

async function renderWithSelection(date) {
  const callbacks = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  await render(createPicker(callbacks));
  await act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, date));
  return callbacks;
}

test('holds the selection when the screen renders again', async () => {
  const callbacks = await renderWithSelection(new Date(2026, 9, 8));
  await screen.rerender(createPicker(callbacks));
  await pressButton('Done');
  expect(callbacks.onConfirm).toHaveBeenCalledWith(new Date(2026, 9, 8));
});

test('discards the selection on Cancel', async () => {
  const { onConfirm, onDismiss } = await renderWithSelection(new Date(2026, 9, 8));
  await pressButton('Cancel');
  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
