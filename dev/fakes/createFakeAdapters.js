import { jest } from '@jest/globals';

import { createFakeCamera } from './createFakeCamera';
import { createFakeLocation } from './createFakeLocation';
import { createFakeRuntimeAdapters } from './createFakeRuntimeAdapters';
import { FakeDatePicker } from './FakeDatePicker';
import { createFakeMap } from './map/createFakeMap';

/**
 * Every adapter of one simulated device, for Jest.
 *
 * @param {{server: {createTransport: () => object}}} options
 */
export function createFakeAdapters({ server }) {
  return {
    ...createFakeRuntimeAdapters({ server }),
    getLanguageTag: () => 'en-GB',
    haptics: { notifySuccess: jest.fn(), notifyWarning: jest.fn(), notifyError: jest.fn() },
    openSystemSettings: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
    clipboard: { readText: jest.fn(async () => '') },
    camera: createFakeCamera(),
    DatePicker: FakeDatePicker,
    location: createFakeLocation(),
    useKeepAwake: jest.fn(),
    map: createFakeMap(),
  };
}
