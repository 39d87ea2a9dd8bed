import { DrawerActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';

import { IconButton } from '@components/atoms/IconButton';
import { OfflineBanner } from '@components/molecules/OfflineBanner';
import { ScrollContent } from '@components/molecules/ScrollContent';
import { Toolbar } from '@components/molecules/Toolbar';
import { useBottomInset } from '@hooks/useBottomInset';
import { useStyles } from '@hooks/useStyles';
import { useSyncStatus } from '@hooks/useSyncStatus';
import { spacing } from '@themes/tokens';

const NAVIGATION_ICONS = { menu: 'menu', back: 'arrow-left', close: 'close' };

function createStyles({ colors }) {
  return {
    page: { flex: 1, backgroundColor: colors.page },
    content: { flex: 1 },
    footer: {
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      paddingTop: spacing.sm,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
    },
  };
}

/**
 * The frame of every signed-in screen: toolbar, offline banner, content, and a footer above the keyboard.
 *
 * @param {object} props
 * @param {keyof typeof NAVIGATION_ICONS} [props.navigationIcon]
 * @param {{ icon: string, label: string, onPress: () => void }[]} [props.actions] Toolbar buttons.
 * @param {boolean} [props.isScrollable] False for a map or a virtualised list, which fills the frame
 *   without a gutter and applies `useBottomInset` itself.
 */
export function Screen({
  title,
  subtitle,
  navigationIcon = 'back',
  actions = [],
  isScrollable = true,
  scrollRef,
  footer,
  children,
}) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation('navigation');
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const { isOffline, pendingCount } = useSyncStatus();

  const navigationAction = {
    icon: NAVIGATION_ICONS[navigationIcon],
    label: t(navigationIcon),
    onPress: () =>
      navigationIcon === 'menu' ? navigation.dispatch(DrawerActions.openDrawer()) : navigation.goBack(),
  };

  return (
    // The open keyboard covers the home indicator, so the offset takes that inset back.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.page}>
      <Toolbar title={title} subtitle={subtitle} navigationAction={navigationAction}>
        {actions.map((action, index) => (
          <IconButton key={index} variant="toolbar" {...action} />
        ))}
      </Toolbar>
      {isOffline && <OfflineBanner pendingCount={pendingCount} />}
      {isScrollable ? (
        <ScrollContent ref={scrollRef} bottomInset={footer ? 0 : bottomInset}>
          {children}
        </ScrollContent>
      ) : (
        <View style={styles.content}>{children}</View>
      )}
      {footer && <View style={[styles.footer, { paddingBottom: spacing.sm + bottomInset }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}
