import { screen } from '@testing-library/react-native';

import { pressRole, searchLights } from '@dev/testing/mapHelpers';
import { pressButton } from '@dev/testing/pressButton';
import { renderMap } from '@dev/testing/renderApp';

test('the first light of a run can be chosen by its ID', async () => {
  await renderMap();
  await pressButton('Show map views');
  await pressRole('radio', 'Torque Status');
  await pressButton('Start torque run');
  await pressButton('Choose');
  await searchLights('002');

  await pressButton('L-002');

  expect(screen.getByText('L-002')).toBeOnTheScreen();
  expect(screen.queryByText('L-001')).toBeNull();
});
