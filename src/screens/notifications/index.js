import NotificationsScreen from './NotificationsScreen.jsx';

export default {Notifications: NotificationsScreen};
