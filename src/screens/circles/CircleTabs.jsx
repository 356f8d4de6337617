import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import CalendarDaysIcon from 'react-native-heroicons/outline/esm/CalendarDaysIcon.js';
import UsersIcon from 'react-native-heroicons/outline/esm/UsersIcon.js';
import CalendarDaysSolidIcon from 'react-native-heroicons/solid/esm/CalendarDaysIcon.js';
import UsersSolidIcon from 'react-native-heroicons/solid/esm/UsersIcon.js';
import {renderFloatingTabBar} from '../../components/ui/FloatingTabBar.jsx';
import {t} from '../../locales/i18n.js';
import CirclePlansTab from '../requests/CirclePlansTab.jsx';
import CircleMembersTab from './CircleMembersTab.jsx';

const Tabs = createBottomTabNavigator();

export default function CircleTabs({circleId}) {
  return (
    <Tabs.Navigator
      backBehavior="none"
      tabBar={renderFloatingTabBar}
      screenOptions={{headerShown: false}}>
      <Tabs.Screen
        name="CirclePlans"
        options={{
          title: t('circles.tabs.plans'),
          icon: CalendarDaysIcon,
          selectedIcon: CalendarDaysSolidIcon,
        }}>
        {() => <CirclePlansTab circleId={circleId} />}
      </Tabs.Screen>
      <Tabs.Screen
        name="CircleMembers"
        options={{title: t('circles.tabs.members'), icon: UsersIcon, selectedIcon: UsersSolidIcon}}>
        {() => <CircleMembersTab circleId={circleId} />}
      </Tabs.Screen>
    </Tabs.Navigator>
  );
}
