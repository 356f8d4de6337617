import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import BookOpenIcon from 'react-native-heroicons/outline/esm/BookOpenIcon.js';
import CalendarDaysIcon from 'react-native-heroicons/outline/esm/CalendarDaysIcon.js';
import ChartBarIcon from 'react-native-heroicons/outline/esm/ChartBarIcon.js';
import HomeIcon from 'react-native-heroicons/outline/esm/HomeIcon.js';
import UserGroupIcon from 'react-native-heroicons/outline/esm/UserGroupIcon.js';
import BookOpenSolidIcon from 'react-native-heroicons/solid/esm/BookOpenIcon.js';
import CalendarDaysSolidIcon from 'react-native-heroicons/solid/esm/CalendarDaysIcon.js';
import ChartBarSolidIcon from 'react-native-heroicons/solid/esm/ChartBarIcon.js';
import HomeSolidIcon from 'react-native-heroicons/solid/esm/HomeIcon.js';
import UserGroupSolidIcon from 'react-native-heroicons/solid/esm/UserGroupIcon.js';
import {useSelector} from 'react-redux';
import {renderFloatingTabBar} from '../components/ui/FloatingTabBar.jsx';
import {t} from '../locales/i18n.js';
import CalendarScreen from '../screens/calendar/CalendarScreen.jsx';
import CirclesScreen from '../screens/circles/CirclesScreen.jsx';
import HomeScreen from '../screens/home/HomeScreen.jsx';
import LibraryScreen from '../screens/library/LibraryScreen.jsx';
import TrackersScreen from '../screens/trackers/TrackersScreen.jsx';
import {selectTotalUnreadCount} from '../store/messages.js';

const Tabs = createBottomTabNavigator();

export default function PrimaryTabs() {
  const unreadCount = useSelector(selectTotalUnreadCount);
  return (
    <Tabs.Navigator tabBar={renderFloatingTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={{title: t('home.tab'), icon: HomeIcon, selectedIcon: HomeSolidIcon}}
      />
      <Tabs.Screen
        name="Calendar"
        component={CalendarScreen}
        options={{
          title: t('calendar.title'),
          icon: CalendarDaysIcon,
          selectedIcon: CalendarDaysSolidIcon,
        }}
      />
      <Tabs.Screen
        name="Circles"
        component={CirclesScreen}
        options={{
          title: t('circles.title'),
          icon: UserGroupIcon,
          selectedIcon: UserGroupSolidIcon,
          badgeCount: unreadCount,
        }}
      />
      <Tabs.Screen
        name="Trackers"
        component={TrackersScreen}
        options={{title: t('trackers.title'), icon: ChartBarIcon, selectedIcon: ChartBarSolidIcon}}
      />
      <Tabs.Screen
        name="Library"
        component={LibraryScreen}
        options={{title: t('library.title'), icon: BookOpenIcon, selectedIcon: BookOpenSolidIcon}}
      />
    </Tabs.Navigator>
  );
}
