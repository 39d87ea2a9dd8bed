import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './pressButton';

/** Goes to the drawer's screen called `name`. */
export async function openDrawerScreen(name) {
  await pressButton('Open menu');
  // The drawer is revealed by an animated prop, which Reanimated does not update under Jest.
  await fireEvent.press(screen.getByRole('button', { name, includeHiddenElements: true }));
  await screen.findByRole('heading', { name });
}
