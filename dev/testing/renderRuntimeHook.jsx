import { act, renderHook } from '@testing-library/react-native';

import { RuntimeContext } from '@context/RuntimeContext';

import { advanceTime } from './createSyncFixture';

/** Renders a data hook on the runtime of a `createSyncFixture` device, and lets its effects finish. */
export async function renderRuntimeHook(device, useHook) {
  const wrapper = ({ children }) => <RuntimeContext value={device.runtime}>{children}</RuntimeContext>;
  const rendered = await renderHook(useHook, { wrapper });
  await act(() => advanceTime());
  return rendered;
}
