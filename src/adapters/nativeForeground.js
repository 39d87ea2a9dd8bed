import { AppState } from 'react-native';

/** Notifies each time the app returns to the foreground. */
export const nativeForeground = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
