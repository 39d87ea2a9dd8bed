import { useEffect } from 'react';
import { View } from 'react-native';
import { createStore, useStore } from 'zustand';

import { createFakeEventSource } from './createFakeEventSource';

/**
 * A camera whose permission and scans are driven from outside.
 *
 * @param {object} [options]
 * @param {() => Promise<'granted' | 'denied'>} [options.showPermissionPrompt] Resolves with the answer.
 * @param {import('react').ComponentType} [options.ScannerView] Rendered with the scanner's props.
 */
export function createFakeCamera({ showPermissionPrompt = async () => 'granted', ScannerView = View } = {}) {
  const permissionStore = createStore(() => ({ status: 'undetermined' }));
  const scans = createFakeEventSource();

  function setPermission(status) {
    permissionStore.setState({ status });
  }

  async function requestPermission() {
    setPermission(await showPermissionPrompt());
  }

  function useCameraPermission() {
    return { status: useStore(permissionStore).status, requestPermission };
  }

  function CodeScanner({ onScan, isTorchOn, style }) {
    useEffect(() => scans.subscribe(onScan), [onScan]);
    return <ScannerView testID="code-scanner" onScan={onScan} isTorchOn={isTorchOn} style={style} />;
  }

  return {
    useCameraPermission,
    CodeScanner,
    /** Prompts unless the permission is granted already, and resolves with whether it is. */
    async requestAccess() {
      if (permissionStore.getState().status !== 'granted') await requestPermission();
      return permissionStore.getState().status === 'granted';
    },
    /** Changes the permission as the system settings would. */
    setPermission,
    /** Delivers a text to the mounted scanner, if there is one. */
    scanCode: scans.emit,
  };
}
