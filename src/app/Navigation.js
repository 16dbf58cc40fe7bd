import {NavigationContainer, useNavigationContainerRef} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useTranslation} from 'react-i18next';
import {useTheme} from 'react-native-paper';
import {useAccount} from '../account/useAccount.js';
import {AlarmKeeper} from '../alarms/AlarmKeeper.js';
import {PaidGate} from '../billing/PaidGate.js';
import {StorageGate} from '../components/StorageGate.js';
import {LockGate} from '../lock/LockGate.js';
import {useIsOnboarded} from '../onboarding/useOnboarding.js';
import {SlotGate} from '../patients/SlotGate.js';
import {CrashBoundary} from '../telemetry/CrashBoundary.js';
import {SCREENS} from './screens.js';
import {stackOptions} from './stackOptions.js';

const Stack = createStackNavigator();
// Not the code logs: Code Cards are never locked.
const LOCKED_KINDS = ['slots', 'noteDrafts', 'carePlans'];

function guardScreen({route, children}) {
  const {needs = [], paid} = SCREENS.find((screen) => screen.name === route.name);
  const slotId = route.params?.slotId;
  const holdsPatientData = Boolean(slotId) || needs.some((kind) => LOCKED_KINDS.includes(kind));
  return (
    <CrashBoundary screen={route.name}>
      <LockGate holdsPatientData={holdsPatientData}>
        <StorageGate kinds={needs}>
          <SlotGate slotId={slotId}>{paid ? <PaidGate>{children}</PaidGate> : children}</SlotGate>
        </StorageGate>
      </LockGate>
    </CrashBoundary>
  );
}

export function Navigation() {
  const {t} = useTranslation();
  const theme = useTheme();
  const isOnboarded = useIsOnboarded();
  const {telemetry} = useAccount();
  const container = useNavigationContainerRef();
  const countScreen = () => telemetry.screenViewed(container.getCurrentRoute().name);

  return (
    <NavigationContainer ref={container} theme={theme.navigation} onReady={countScreen} onStateChange={countScreen}>
      <Stack.Navigator
        initialRouteName={isOnboarded ? 'Home' : 'Onboarding'}
        screenLayout={guardScreen}
        screenOptions={stackOptions(theme)}
      >
        {SCREENS.map(({name, title, load, options}) => (
          <Stack.Screen key={name} name={name} getComponent={load} options={{title: t(title), ...options}} />
        ))}
      </Stack.Navigator>
      <AlarmKeeper />
    </NavigationContainer>
  );
}
