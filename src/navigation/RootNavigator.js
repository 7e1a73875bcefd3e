import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

import { useSettings } from '../context';
import OnboardingScreen from '../screens/onboarding/OnboardingScreen';
import { colors } from '../styles/colors';
import TabNavigator from './TabNavigator';
import useMathWarmUp from './useMathWarmUp';

const Stack = createStackNavigator();

const navigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background, border: colors.border },
};

/** Screens after the first load on demand, which keeps mathjs, MathJax and the generators off the launch path. */
export default function RootNavigator({ initialState, onReady }) {
  const { settings } = useSettings();
  const animation = useReducedMotion() ? 'none' : 'default';
  useMathWarmUp();

  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={initialState}
      onReady={onReady}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        initialRouteName={settings.onboarded ? 'Tabs' : 'Onboarding'}
        screenOptions={{ headerShown: false, animation, cardStyle: { flex: 1 } }}
      >
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Topic" getComponent={() => require('../screens/topic/TopicScreen').default} />
        <Stack.Screen name="Exercise" getComponent={() => require('../screens/exercise/ExerciseScreen').default} />
        <Stack.Screen name="Summary" getComponent={() => require('../screens/exercise/SummaryScreen').default} />
        <Stack.Screen name="Credits" getComponent={() => require('../screens/credits/CreditsScreen').default} />
        <Stack.Screen name="TimedSetup" getComponent={() => require('../screens/timed/TimedSetupScreen').default} />
        <Stack.Screen name="Timed" getComponent={() => require('../screens/timed/TimedScreen').default} />
        <Stack.Screen name="Placement" getComponent={() => require('../screens/placement/PlacementScreen').default} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
