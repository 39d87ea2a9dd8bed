import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the padding that clears the home indicator; 0 above a tab bar, which clears it already. */
export function useBottomInset() {
  const insets = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
}
