import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@themes/tokens';

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});

/** A scrolling column with the page gutter and the gap between cards. */
export function ScrollContent({ bottomInset = 0, ...scrollViewProps }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: spacing.md + bottomInset }]}
      {...scrollViewProps}
    />
  );
}
