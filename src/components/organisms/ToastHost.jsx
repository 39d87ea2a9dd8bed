import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { Notice } from '@components/molecules/Notice';
import { sizes, spacing } from '@themes/tokens';

const VISIBILITY_DURATION_MS = 3000;

const styles = StyleSheet.create({
  // The toast covers the toolbar's title and leaves its buttons free.
  toast: { alignSelf: 'stretch', marginHorizontal: sizes.touchTarget + spacing.xxs },
});

const toastRenderers = {
  status: ({ isVisible, text1, text2, props }) =>
    isVisible && <Notice tone={props.tone} title={text1} message={text2} style={styles.toast} />,
};

/** Renders the toasts of `useFeedback`. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      type="status"
      config={toastRenderers}
      topOffset={insets.top + spacing.xxs}
      visibilityTime={VISIBILITY_DURATION_MS}
    />
  );
}
