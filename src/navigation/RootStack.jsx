import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useSession } from '@hooks/useSession';
import { HistoryScreen } from '@screens/App/History/HistoryScreen';
import { AuditPackScreen } from '@screens/App/AuditPack/AuditPackScreen';
import { FaultDetailScreen } from '@screens/App/Faults/FaultDetailScreen';
import { FaultStatusFormScreen } from '@screens/App/Faults/FaultStatusFormScreen';
import { FinishRoundScreen } from '@screens/App/InspectionRound/FinishRoundScreen';
import { InspectionRoundScreen } from '@screens/App/InspectionRound/InspectionRoundScreen';
import { RoundDetailScreen } from '@screens/App/InspectionRound/RoundDetailScreen';
import { RoundMapScreen } from '@screens/App/InspectionRound/RoundMapScreen';
import { LightDetailScreen } from '@screens/App/LightDetail/LightDetailScreen';
import { ActionFormScreen } from '@screens/App/Records/ActionFormScreen';
import { FaultFormScreen } from '@screens/App/Records/FaultFormScreen';
import { InspectionFormScreen } from '@screens/App/Records/InspectionFormScreen';
import { TorqueExemptionFormScreen } from '@screens/App/Records/TorqueExemptionFormScreen';
import { ScanQrScreen } from '@screens/App/ScanQr/ScanQrScreen';
import { ScanTagScreen } from '@screens/App/ScanTag/ScanTagScreen';
import { SyncStatusScreen } from '@screens/App/SyncStatus/SyncStatusScreen';
import { TorqueRunLightsScreen } from '@screens/App/TorqueRun/TorqueRunLightsScreen';
import { TorqueRunScreen } from '@screens/App/TorqueRun/TorqueRunScreen';
import { TorqueRunValueScreen } from '@screens/App/TorqueRun/TorqueRunValueScreen';
import { VoidFormScreen } from '@screens/App/Voids/VoidFormScreen';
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
          <Stack.Screen name="ServerSignIn" component={SignInScreen} />
          <Stack.Screen name="StackedSyncStatus" component={SyncStatusScreen} />
          <Stack.Screen name="LightDetail" component={LightDetailScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="AuditPack" component={AuditPackScreen} />
          <Stack.Screen name="ActionForm" component={ActionFormScreen} />
          <Stack.Screen name="TorqueExemptionForm" component={TorqueExemptionFormScreen} />
          <Stack.Screen name="FaultDetail" component={FaultDetailScreen} />
          <Stack.Screen name="FaultStatusForm" component={FaultStatusFormScreen} />
          <Stack.Screen name="TorqueRun" component={TorqueRunScreen} />
          <Stack.Screen name="TorqueRunLights" component={TorqueRunLightsScreen} />
          <Stack.Screen name="TorqueRunValue" component={TorqueRunValueScreen} />
          <Stack.Screen name="FaultForm" component={FaultFormScreen} />
          <Stack.Screen name="InspectionForm" component={InspectionFormScreen} />
          <Stack.Screen name="FinishRound" component={FinishRoundScreen} />
          <Stack.Screen name="InspectionRound" component={InspectionRoundScreen} />
          <Stack.Screen name="RoundDetail" component={RoundDetailScreen} />
          <Stack.Screen name="RoundMap" component={RoundMapScreen} />
          <Stack.Screen name="ScanTag" component={ScanTagScreen} />
          <Stack.Screen name="VoidForm" component={VoidFormScreen} />
        </>
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      )}
    </Stack.Navigator>
  );
}
