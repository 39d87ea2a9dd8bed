import { View } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useStyles } from '@hooks/useStyles';
import { BAR_FONT_SCALE_LIMIT } from '@themes/tokens';

function createStyles({ colors, sizes, spacing }) {
  return {
    bar: { flexDirection: 'row', backgroundColor: colors.brandDeep },
    tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: sizes.tabBar },
    indicator: {
      position: 'absolute',
      top: 0,
      width: 40,
      height: 3,
      borderBottomLeftRadius: spacing.xxs,
      borderBottomRightRadius: spacing.xxs,
      backgroundColor: colors.accent,
    },
  };
}

function Tab({ options, isActive, onPress }) {
  const styles = useStyles(createStyles);
  const color = isActive ? 'accent' : 'onBrand';
  return (
    <Touchable
      role="tab"
      aria-label={options.title}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.tab}
    >
      {isActive && <View style={styles.indicator} />}
      <Icon name={options.iconName} color={color} />
      <Text
        variant="caption"
        weight="medium"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
      >
        {options.title}
      </Text>
    </Touchable>
  );
}

/** The `tabBar` of a bottom tab navigator whose screens have the options `title` and `iconName`. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles(createStyles);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          options={descriptors[route.key].options}
          isActive={index === state.index}
          onPress={() => navigation.navigate(route.name, route.params)}
        />
      ))}
    </View>
  );
}
