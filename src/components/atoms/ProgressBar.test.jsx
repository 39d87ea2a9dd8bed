import { render, screen } from '@testing-library/react-native';

import { ThemeContext } from '@context/ThemeContext';
import { lightTheme } from '@themes/themes';

import { ProgressBar } from './ProgressBar';

test('reports a fractional value to the platform as an integer', async () => {
  await render(
    <ThemeContext value={lightTheme}>
      <ProgressBar value={37.5} max={100} label="Download" />
    </ThemeContext>,
  );
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 37 });
});
