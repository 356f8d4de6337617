import BookOpenIcon from 'react-native-heroicons/outline/esm/BookOpenIcon.js';
import CalendarIcon from 'react-native-heroicons/outline/esm/CalendarIcon.js';
import ChartBarIcon from 'react-native-heroicons/outline/esm/ChartBarIcon.js';
import ChatBubbleLeftRightIcon from 'react-native-heroicons/outline/esm/ChatBubbleLeftRightIcon.js';
import ListBulletIcon from 'react-native-heroicons/outline/esm/ListBulletIcon.js';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/esm/MagnifyingGlassIcon.js';
import PaperAirplaneIcon from 'react-native-heroicons/outline/esm/PaperAirplaneIcon.js';
import PhotoIcon from 'react-native-heroicons/outline/esm/PhotoIcon.js';

export const GROUP_ICONS = {
  all: MagnifyingGlassIcon,
  events: CalendarIcon,
  requests: PaperAirplaneIcon,
  notes: BookOpenIcon,
  lists: ListBulletIcon,
  trackers: ChartBarIcon,
  albums: PhotoIcon,
  messages: ChatBubbleLeftRightIcon,
};
