import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@components/atoms/Icon';
import { Logo } from '@components/atoms/Logo';
import { Row } from '@components/atoms/Row';
import { StatusPill } from '@components/atoms/StatusPill';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useSession } from '@hooks/useSession';
import { useStyles } from '@hooks/useStyles';
import { useSyncStatus } from '@hooks/useSyncStatus';
import { BAR_FONT_SCALE_LIMIT } from '@themes/tokens';

import { createStyles } from './DrawerMenu.styles';

function DrawerHeader() {
  const styles = useStyles(createStyles);
  const { t } = useTranslation('navigation');
  const { user } = useSession();
  if (!user) return null;
  return (
    <View style={styles.header}>
      <Row style={styles.brand}>
        <Logo size={48} />
        <Text variant="headline" weight="bold" color="onBrand" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
          {t('common:appName')}
        </Text>
      </Row>
      <Text variant="subtitle" weight="bold" color="onBrand">
        {user.displayName}
      </Text>
      <Text variant="label" color="onBrandSecondary" numberOfLines={1} ellipsizeMode="middle">
        {user.email}
      </Text>
      <Text variant="label" weight="medium" color="accent">
        {t(user.isSupervisor ? 'supervisor' : 'engineer')}
      </Text>
    </View>
  );
}

function DrawerItem({ icon, label, badge, hint, isActive, onPress }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={hint}
      onPress={onPress}
      style={[styles.item, isActive && styles.activeItem]}
    >
      <Icon name={icon} color={isActive ? 'onPrimary' : 'primary'} />
      <Text variant="subtitle" weight="medium" color={isActive ? 'onPrimary' : 'text'} style={styles.label}>
        {label}
      </Text>
      {badge && <StatusPill {...badge} />}
    </Touchable>
  );
}

function useDrawerItems() {
  const { t } = useTranslation('navigation');
  const { pendingCount, failedCount } = useSyncStatus();
  const unsentCount = pendingCount + failedCount;
  const unsentIndicator = unsentCount > 0 && {
    badge: { tone: failedCount > 0 ? 'danger' : 'warning', label: String(unsentCount) },
    hint: t('unsent', { count: unsentCount }),
  };
  return [
    { routeName: 'Airports', icon: 'airport', label: t('airports') },
    { routeName: 'SyncStatus', icon: 'sync', label: t('syncStatus'), ...unsentIndicator },
    { routeName: 'Settings', icon: 'cog-outline', label: t('settings') },
  ];
}

export function DrawerMenu({ state, navigation }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const items = useDrawerItems();
  return (
    <>
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <ScrollView bounces={false} contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <DrawerHeader />
        <View style={styles.items}>
          {items.map(({ routeName, ...item }) => (
            <DrawerItem
              key={routeName}
              isActive={state.routes[state.index].name === routeName}
              onPress={() => navigation.navigate(routeName)}
              {...item}
            />
          ))}
        </View>
      </ScrollView>
    </>
  );
}
