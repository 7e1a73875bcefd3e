import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

import { Icon } from '../components/ui';
import MapScreen from '../screens/map/MapScreen';

const Tab = createBottomTabNavigator();

const TAB_ICONS = { Map: 'map', Review: 'refresh-circle', Profile: 'person' };
const BAR_HEIGHT_WITHOUT_LABEL = 42;

export default function TabNavigator() {
  const { t } = useTranslation('home');
  const { colors, typography } = useTheme();
  const { fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const barHeight = BAR_HEIGHT_WITHOUT_LABEL + typography.captionStrong.lineHeight * fontScale + insets.bottom;

  function getScreenOptions({ route }) {
    const title = t(`tabs.${route.name}`);
    return {
      title,
      headerShown: false,
      tabBarAccessibilityLabel: title,
      tabBarInactiveTintColor: colors.textMuted,
      tabBarLabelPosition: 'below-icon',
      tabBarLabelStyle: typography.captionStrong,
      tabBarStyle: { height: barHeight },
      tabBarIcon: ({ focused, color }) => (
        <Icon name={focused ? TAB_ICONS[route.name] : `${TAB_ICONS[route.name]}-outline`} size={24} color={color} />
      ),
    };
  }

  return (
    <Tab.Navigator screenOptions={getScreenOptions}>
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Review" getComponent={() => require('../screens/review/ReviewScreen').default} />
      <Tab.Screen name="Profile" getComponent={() => require('../screens/profile/ProfileScreen').default} />
    </Tab.Navigator>
  );
}
