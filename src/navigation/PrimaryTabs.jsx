import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import HomeIcon from 'react-native-heroicons/outline/esm/HomeIcon.js';
import UserGroupIcon from 'react-native-heroicons/outline/esm/UserGroupIcon.js';
import HomeSolidIcon from 'react-native-heroicons/solid/esm/HomeIcon.js';
import UserGroupSolidIcon from 'react-native-heroicons/solid/esm/UserGroupIcon.js';
import {renderFloatingTabBar} from '../components/ui/FloatingTabBar.jsx';
import {t} from '../locales/i18n.js';
import CirclesScreen from '../screens/circles/CirclesScreen.jsx';
import HomeScreen from '../screens/home/HomeScreen.jsx';

const Tabs = createBottomTabNavigator();

export default function PrimaryTabs() {
  return (
    <Tabs.Navigator tabBar={renderFloatingTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={{title: t('home.tab'), icon: HomeIcon, selectedIcon: HomeSolidIcon}}
      />
      <Tabs.Screen
        name="Circles"
        component={CirclesScreen}
        options={{title: t('circles.title'), icon: UserGroupIcon, selectedIcon: UserGroupSolidIcon}}
      />
    </Tabs.Navigator>
  );
}
