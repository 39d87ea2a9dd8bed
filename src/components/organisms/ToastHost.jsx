import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { Notice } from '@components/molecules/Notice';
import { lightColors } from '@themes/colors';
import { sizes, spacing } from '@themes/tokens';

const VISIBILITY_DURATION_MS = 2500;

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.xs,
    boxShadow: `0 2px 12px ${lightColors.scrim}`,
    pointerEvents: 'none',
  },
});

const toastRenderers = {
  status: ({ isVisible, text1, text2, props }) =>
    isVisible && <Notice tone={props.tone} title={text1} message={text2} style={styles.toast} />,
};

/** Renders the toasts of `useFeedback` below the toolbar, which names the light. Taps pass through them. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      type="status"
      swipeable={false}
      config={toastRenderers}
      topOffset={insets.top + sizes.toolbar + spacing.xs}
      visibilityTime={VISIBILITY_DURATION_MS}
    />
  );
}
