import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';

import StorageNotice from './src/components/settings/StorageNotice';
import { ProgressProvider, ServicesProvider, SettingsProvider } from './src/context';
import RecoverableNavigator from './src/navigation/RecoverableNavigator';
import fontFiles from './src/styles/fontFiles';
import theme from './src/styles/theme';

// The navigator hides the splash screen once the first screen is mounted.
preventAutoHideAsync();

/** initialState is an optional React Navigation state to open on. */
export default function App({ services, initialState }) {
  const [areFontsLoaded, fontError] = useFonts(fontFiles);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider theme={theme}>
          <StatusBar style="dark" />
          <ServicesProvider services={services}>
            <SettingsProvider>
              <ProgressProvider>
                {(areFontsLoaded || fontError) && (
                  <StorageNotice>
                    <RecoverableNavigator initialState={initialState} />
                  </StorageNotice>
                )}
              </ProgressProvider>
            </SettingsProvider>
          </ServicesProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
