import { networkTransport } from '@adapters/networkTransport';

import { createFakeCamera } from '../fakes/createFakeCamera';
import {
  createBrowserFiles,
  createBrowserKeyValueStorage,
  createBrowserSecureStorage,
} from './browserStorage';
import { previewMap } from './map/previewMap';
import { PreviewDatePicker } from './PreviewDatePicker';
import { PreviewScanner } from './PreviewScanner';
import { showPermissionPrompt } from './showPermissionPrompt';

function createDomEventSource(target, eventNames, shouldNotify = () => true) {
  return {
    subscribe(listener) {
      const handleEvent = () => shouldNotify() && listener();
      eventNames.forEach((eventName) => target.addEventListener(eventName, handleEvent));
      return () => eventNames.forEach((eventName) => target.removeEventListener(eventName, handleEvent));
    },
  };
}

export function createBrowserAdapters() {
  const camera = createFakeCamera({
    showPermissionPrompt: () => showPermissionPrompt('the camera'),
    ScannerView: PreviewScanner,
  });

  return {
    keyValueStorage: createBrowserKeyValueStorage('flarepath-storage'),
    secureStorage: createBrowserSecureStorage('flarepath-keychain'),
    files: createBrowserFiles('flarepath-files'),
    connectivity: createDomEventSource(window, ['online', 'offline']),
    foreground: createDomEventSource(document, ['visibilitychange'], () => !document.hidden),
    transport: networkTransport,
    clock: { getTime: () => Date.now() },
    createUuid: () => crypto.randomUUID(),
    getLanguageTag: () => navigator.language,
    haptics: { notifySuccess() {}, notifyWarning() {}, notifyError() {} },
    openSystemSettings: async () => camera.setPermission(await showPermissionPrompt('the camera')),
    // As on iOS, a refused paste reads as an empty clipboard.
    clipboard: { readText: () => navigator.clipboard.readText().catch(() => '') },
    camera,
    DatePicker: PreviewDatePicker,
    map: previewMap,
  };
}
