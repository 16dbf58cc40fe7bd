import {NavigationContainer, useNavigationContainerRef} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useTranslation} from 'react-i18next';
import {useTheme} from 'react-native-paper';
import {useAccount} from '../account/useAccount.js';
import {AlarmKeeper} from '../alarms/AlarmKeeper.js';
import {PaidGate} from '../billing/PaidGate.js';
import {IconButton} from '../components/IconButton.js';
import {StorageGate} from '../components/StorageGate.js';
import {useIsOnboarded} from '../onboarding/useOnboarding.js';
import {SlotGate} from '../patients/SlotGate.js';
import {CrashBoundary} from '../telemetry/CrashBoundary.js';
import {SCREENS} from './screens.js';

const Stack = createStackNavigator();

function BackButton({onPress}) {
  const {t} = useTranslation();
  return <IconButton icon="arrow-left" label={t('common.goBack')} onPress={onPress} />;
}

function renderBackButton({canGoBack, onPress}) {
  return canGoBack ? <BackButton onPress={onPress} /> : null;
}

function guardScreen({route, children}) {
  const {needs = [], paid} = SCREENS.find((screen) => screen.name === route.name);
  return (
    <CrashBoundary screen={route.name}>
      <StorageGate kinds={needs}>
        <SlotGate slotId={route.params?.slotId}>{paid ? <PaidGate>{children}</PaidGate> : children}</SlotGate>
      </StorageGate>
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
