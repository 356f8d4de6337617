import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import CalendarDaysIcon from 'react-native-heroicons/outline/esm/CalendarDaysIcon.js';
import ChatBubbleLeftRightIcon from 'react-native-heroicons/outline/esm/ChatBubbleLeftRightIcon.js';
import ListBulletIcon from 'react-native-heroicons/outline/esm/ListBulletIcon.js';
import PhotoIcon from 'react-native-heroicons/outline/esm/PhotoIcon.js';
import UsersIcon from 'react-native-heroicons/outline/esm/UsersIcon.js';
import CalendarDaysSolidIcon from 'react-native-heroicons/solid/esm/CalendarDaysIcon.js';
import ChatBubbleLeftRightSolidIcon from 'react-native-heroicons/solid/esm/ChatBubbleLeftRightIcon.js';
import ListBulletSolidIcon from 'react-native-heroicons/solid/esm/ListBulletIcon.js';
import PhotoSolidIcon from 'react-native-heroicons/solid/esm/PhotoIcon.js';
import UsersSolidIcon from 'react-native-heroicons/solid/esm/UsersIcon.js';
import {useSelector} from 'react-redux';
import {renderFloatingTabBar} from '../../components/ui/FloatingTabBar.jsx';
import {t} from '../../locales/i18n.js';
import {selectUnreadCount} from '../../store/messages.js';
import CircleAlbumsTab from '../albums/CircleAlbumsTab.jsx';
import CircleChatTab from '../chat/CircleChatTab.jsx';
import CircleListsTab from '../lists/CircleListsTab.jsx';
import CirclePlansTab from '../requests/CirclePlansTab.jsx';
import CircleMembersTab from './CircleMembersTab.jsx';

const Tabs = createBottomTabNavigator();

export default function CircleTabs({circleId}) {
  const unreadCount = useSelector(state => selectUnreadCount(state, circleId));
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
        name="CircleChat"
        options={{
          title: t('circles.tabs.chat'),
          icon: ChatBubbleLeftRightIcon,
          selectedIcon: ChatBubbleLeftRightSolidIcon,
          badgeCount: unreadCount,
        }}>
        {() => <CircleChatTab circleId={circleId} />}
      </Tabs.Screen>
      <Tabs.Screen
        name="CircleAlbums"
        options={{title: t('circles.tabs.albums'), icon: PhotoIcon, selectedIcon: PhotoSolidIcon}}>
        {() => <CircleAlbumsTab circleId={circleId} />}
      </Tabs.Screen>
      <Tabs.Screen
        name="CircleLists"
        options={{
          title: t('circles.tabs.lists'),
          icon: ListBulletIcon,
          selectedIcon: ListBulletSolidIcon,
        }}>
        {() => <CircleListsTab circleId={circleId} />}
      </Tabs.Screen>
      <Tabs.Screen
        name="CircleMembers"
        options={{title: t('circles.tabs.members'), icon: UsersIcon, selectedIcon: UsersSolidIcon}}>
        {() => <CircleMembersTab circleId={circleId} />}
      </Tabs.Screen>
    </Tabs.Navigator>
  );
}
