import { networkTransport } from '@adapters/networkTransport';

import { createFakeCamera } from '../fakes/createFakeCamera';
import { createBrowserKeyValueStorage, createBrowserSecureStorage } from './browserStorage';
import { createBrowserFiles } from './createBrowserFiles';
import { createPreviewLocation } from './createPreviewLocation';
import { createPreviewPhotoPicker } from './createPreviewPhotoPicker';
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

async function downloadFile({ fileName, mimeType, content }) {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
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
    photoPicker: createPreviewPhotoPicker({ camera }),
    shareFile: downloadFile,
    shareText: ({ title, text }) =>
      downloadFile({ fileName: `${title}.txt`, mimeType: 'text/plain', content: text }),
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
    location: createPreviewLocation(),
    useKeepAwake() {},
    map: previewMap,
  };
}
