import ArrowsRightLeftIcon from 'react-native-heroicons/outline/esm/ArrowsRightLeftIcon.js';
import CalendarDaysIcon from 'react-native-heroicons/outline/esm/CalendarDaysIcon.js';
import ChatBubbleLeftRightIcon from 'react-native-heroicons/outline/esm/ChatBubbleLeftRightIcon.js';
import CheckIcon from 'react-native-heroicons/outline/esm/CheckIcon.js';
import ClockIcon from 'react-native-heroicons/outline/esm/ClockIcon.js';
import KeyIcon from 'react-native-heroicons/outline/esm/KeyIcon.js';
import ListBulletIcon from 'react-native-heroicons/outline/esm/ListBulletIcon.js';
import PaperAirplaneIcon from 'react-native-heroicons/outline/esm/PaperAirplaneIcon.js';
import ShieldExclamationIcon from 'react-native-heroicons/outline/esm/ShieldExclamationIcon.js';
import UserMinusIcon from 'react-native-heroicons/outline/esm/UserMinusIcon.js';
import UserPlusIcon from 'react-native-heroicons/outline/esm/UserPlusIcon.js';
import XCircleIcon from 'react-native-heroicons/outline/esm/XCircleIcon.js';
import {t} from '../../locales/i18n.js';

export const NOTIFICATION_ICONS = {
  message: ChatBubbleLeftRightIcon,
  memberJoined: UserPlusIcon,
  taskAssigned: ListBulletIcon,
  requestCreated: PaperAirplaneIcon,
  answerConfirmed: CheckIcon,
  answerDeclined: XCircleIcon,
  counterProposed: ArrowsRightLeftIcon,
  responseReminder: ClockIcon,
  requestDeclined: XCircleIcon,
  requestCancelled: XCircleIcon,
  planConfirmed: CalendarDaysIcon,
  planMoved: CalendarDaysIcon,
  planChangeDeclined: XCircleIcon,
  planWithdrawn: UserMinusIcon,
  planCancelled: XCircleIcon,
  signIn: ShieldExclamationIcon,
  pinReset: KeyIcon,
};

/** Returns the `title` of a notification of `type` about the record `target`, and the `route` that shows it. */
export function describeTarget(type, target) {
  switch (type) {
    case 'signIn':
    case 'pinReset':
      return {title: t(`notifications.accountTitles.${type}`), route: {name: 'Settings'}};
    case 'message':
    case 'memberJoined': {
      const screen = type === 'message' ? 'CircleChat' : 'CircleMembers';
      return {
        title: target.name,
        route: {name: 'CircleDetail', params: {circleId: target.id, screen}},
      };
    }
    case 'taskAssigned':
      return {title: target.text, route: {name: 'ListDetail', params: {listId: target.listId}}};
    default:
      return {title: target.title, route: {name: 'RequestDetail', params: {requestId: target.id}}};
  }
}
