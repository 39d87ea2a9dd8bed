import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';

import { nativeForeground } from './nativeForeground';

const SCANNER_SETTINGS = {
  qr: { barcodeTypes: ['qr'] },
  any: { barcodeTypes: ['qr', 'datamatrix', 'code128', 'code39', 'code93'] },
};

/** @returns {{status: 'loading' | 'undetermined' | 'granted' | 'denied', requestPermission: Function}} */
function useCameraPermission() {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  // The hook reads the permission once; the user may change it in the system settings.
  useEffect(() => nativeForeground.subscribe(refreshPermission), [refreshPermission]);
  return { status: permission?.status ?? 'loading', requestPermission };
}

/** Calls `onScan` repeatedly for as long as a code is in view. */
function CodeScanner({ codeType, onScan, isTorchOn, style }) {
  return (
    <CameraView
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS[codeType]}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const nativeCamera = { useCameraPermission, CodeScanner };
