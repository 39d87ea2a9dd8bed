import { getStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { useKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { Platform, Share } from 'react-native';

import { AndroidDatePicker } from './AndroidDatePicker';
import { createNativeConnectivity } from './createNativeConnectivity';
import { IosDatePicker } from './IosDatePicker';
import { nativeMap } from './map/nativeMap';
import { nativeCamera } from './nativeCamera';
import { nativeFiles } from './nativeFiles';
import { nativeForeground } from './nativeForeground';
import { nativeHaptics } from './nativeHaptics';
import { nativeKeyValueStorage } from './nativeKeyValueStorage';
import { nativeLocation } from './nativeLocation';
import { nativePhotoPicker } from './nativePhotoPicker';
import { nativeSecureStorage } from './nativeSecureStorage';
import { networkTransport } from './networkTransport';
import { shareFile } from './shareFile';

/** Everything that the app needs from a phone. */
export function createNativeAdapters() {
  return {
    keyValueStorage: nativeKeyValueStorage,
    secureStorage: nativeSecureStorage,
    files: nativeFiles,
    photoPicker: nativePhotoPicker,
    shareFile,
    // An e-mail's subject is `title` on Android and `subject` on iOS.
    shareText: ({ title, text }) => Share.share({ title, message: text }, { subject: title }),
    connectivity: createNativeConnectivity(),
    foreground: nativeForeground,
    transport: networkTransport,
    clock: { getTime: () => Date.now() },
    createUuid: randomUUID,
    getLanguageTag: () => getLocales()[0].languageTag,
    haptics: nativeHaptics,
    openSystemSettings: openSettings,
    clipboard: { readText: () => getStringAsync() },
    camera: nativeCamera,
    DatePicker: Platform.select({ ios: IosDatePicker, android: AndroidDatePicker }),
    location: nativeLocation,
    useKeepAwake,
    map: nativeMap,
  };
}
