import {NavigationContainer, useNavigationContainerRef} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useTranslation} from 'react-i18next';
import {useTheme} from 'react-native-paper';
import {useAccount} from '../account/useAccount.js';
import {AlarmKeeper} from '../alarms/AlarmKeeper.js';
import {PaidGate} from '../billing/PaidGate.js';
import {IconButton} from '../components/IconButton.js';
import {StorageGate} from '../components/StorageGate.js';
import {LockGate} from '../lock/LockGate.js';
import {useIsOnboarded} from '../onboarding/useOnboarding.js';
import {SlotGate} from '../patients/SlotGate.js';
import {CrashBoundary} from '../telemetry/CrashBoundary.js';
import {SCREENS} from './screens.js';

const Stack = createStackNavigator();
// Not the code logs: Code Cards are never locked.
const LOCKED_KINDS = ['slots', 'noteDrafts', 'carePlans'];

function BackButton({onPress}) {
  const {t} = useTranslation();
  return <IconButton icon="arrow-left" label={t('common.goBack')} onPress={onPress} />;
}

function renderBackButton({canGoBack, onPress}) {
  return canGoBack ? <BackButton onPress={onPress} /> : null;
}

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
        screenOptions={{
          cardStyle: {flex: 1},
          headerMode: 'screen',
          headerLeft: renderBackButton,
          headerShadowVisible: false,
          headerTitleAlign: 'left',
          headerTitleStyle: theme.type.title,
        }}
      >
        {SCREENS.map(({name, title, load, options}) => (
          <Stack.Screen key={name} name={name} getComponent={load} options={{title: t(title), ...options}} />
        ))}
      </Stack.Navigator>
      <AlarmKeeper />
    </NavigationContainer>
  );
}
