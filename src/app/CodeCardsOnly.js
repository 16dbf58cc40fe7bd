import {
  NavigationContainer,
  StackActions,
  useFocusEffect,
  useNavigation,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useTranslation} from 'react-i18next';
import {useTheme} from 'react-native-paper';
import {AlarmKeeper} from '../alarms/AlarmKeeper.js';
import {codeCardsScreens} from '../codeCards/screens.js';
import {Button} from '../components/Button.js';
import {ScreenFrame} from '../components/ScreenFrame.js';
import {StorageGate} from '../components/StorageGate.js';
import {LockContext} from '../lock/useLock.js';
import {stackOptions} from './stackOptions.js';
import {NEEDED_AT_LAUNCH} from './storedKinds.js';

const Stack = createStackNavigator();
// Whether she uses the lock is one of the settings, so no card offers her patients.
const LOCKED = {isLocked: true};

// Only on this screen, so that data which opens in the middle of a code doesn't take the card away.
function Opened({onOpened}) {
  useFocusEffect(onOpened);
  return null;
}

function TroubleScreen({onOpened}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  return (
    <ScreenFrame
      footer={<Button icon="heart-flash" label={t('codeCards.title')} onPress={() => navigate('CodeCards')} />}
    >
      <StorageGate kinds={NEEDED_AT_LAUNCH}>
        <Opened onOpened={onOpened} />
      </StorageGate>
    </ScreenFrame>
  );
}

/** The whole app while her settings can't be read: the reason why, and Code Cards. */
export function CodeCardsOnly({onOpened}) {
  const {t} = useTranslation();
  const theme = useTheme();
  const container = useNavigationContainerRef();
  // An alarm or a notice may lead to a tool that isn't here.
  const showWhy = () => container.dispatch(StackActions.popTo('Trouble'));

  return (
    <LockContext value={LOCKED}>
      <NavigationContainer ref={container} theme={theme.navigation} onUnhandledAction={showWhy}>
        <Stack.Navigator screenOptions={stackOptions(theme)}>
          <Stack.Screen name="Trouble" options={{title: t('brand.name')}}>
            {() => <TroubleScreen onOpened={onOpened} />}
          </Stack.Screen>
          {codeCardsScreens.map(({name, title, load}) => (
            <Stack.Screen key={name} name={name} getComponent={load} options={{title: t(title)}} />
          ))}
        </Stack.Navigator>
        <AlarmKeeper />
      </NavigationContainer>
    </LockContext>
  );
}
