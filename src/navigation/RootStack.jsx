import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useSession } from '@hooks/useSession';
import { LightDetailScreen } from '@screens/App/LightDetail/LightDetailScreen';
import { ActionFormScreen } from '@screens/App/Records/ActionFormScreen';
import { ScanQrScreen } from '@screens/App/ScanQr/ScanQrScreen';
import { SignInScreen } from '@screens/Auth/SignInScreen';
import { LaunchScreen } from '@screens/LaunchScreen';

import { MainDrawer } from './MainDrawer';

const Stack = createNativeStackNavigator();

export function RootStack() {
  const { status } = useSession();
  if (status === 'loading') return <LaunchScreen />;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {status === 'signedIn' ? (
        <>
          <Stack.Screen name="Main" component={MainDrawer} />
          <Stack.Screen name="ScanQr" component={ScanQrScreen} />
          <Stack.Screen name="LightDetail" component={LightDetailScreen} />
          <Stack.Screen name="ActionForm" component={ActionFormScreen} />
        </>
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      )}
    </Stack.Navigator>
  );
}
