import {I18nextProvider} from 'react-i18next';
import {StatusBar, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {MenuProvider} from 'react-native-popup-menu';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {ConfirmProvider} from '../components/Confirm.js';
import {SnackbarProvider} from '../components/Snackbar.js';
import {i18n} from './i18n.js';
import {darkTheme, lightTheme} from './theme.js';

export function UiProviders({children}) {
  const isDark = useColorScheme() === 'dark';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <PaperProvider theme={isDark ? darkTheme : lightTheme}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <MenuProvider backHandler>
              <ConfirmProvider>
                <SnackbarProvider>{children}</SnackbarProvider>
              </ConfirmProvider>
            </MenuProvider>
          </PaperProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
