import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { useAdapters } from '@context/AdaptersContext';
import { joinParts } from '@i18n/joinParts';

function createNotifier(tone, playHaptic) {
  return (title, message, toastOptions) => {
    playHaptic();
    Toast.show({ type: 'status', text1: title, text2: message, props: { tone }, ...toastOptions });
    AccessibilityInfo.announceForAccessibility(joinParts(title, message));
  };
}

/** Returns functions of `(title, message, toastOptions)` that report an outcome with a toast and a haptic. */
export function useFeedback() {
  const { haptics } = useAdapters();
  return useMemo(
    () => ({
      showSuccess: createNotifier('success', haptics.notifySuccess),
      showWarning: createNotifier('warning', haptics.notifyWarning),
      showError: createNotifier('danger', haptics.notifyError),
    }),
    [haptics],
  );
}
