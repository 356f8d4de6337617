import accountScreens from '../screens/account/index.js';
import albumScreens from '../screens/albums/index.js';
import blockScreens from '../screens/blocks/index.js';
import calendarFileScreens from '../screens/calendarFiles/index.js';
import circleScreens from '../screens/circles/index.js';
import eventScreens from '../screens/events/index.js';
import inviteScreens from '../screens/invites/index.js';
import journalScreens from '../screens/journal/index.js';
import listScreens from '../screens/lists/index.js';
import lockScreens from '../screens/lock/index.js';
import notificationScreens from '../screens/notifications/index.js';
import requestScreens from '../screens/requests/index.js';
import searchScreens from '../screens/search/index.js';
import settingsScreens from '../screens/settings/index.js';
import sharedItemScreens from '../screens/sharedItems/index.js';
import trackerScreens from '../screens/trackers/index.js';
import MediaSync from '../screens/albums/MediaSync.jsx';
import UnreadCountSync from '../screens/chat/UnreadCountSync.jsx';
import InviteLinkHandler from '../screens/invites/InviteLinkHandler.jsx';
import NotificationHandler from '../screens/notifications/NotificationHandler.jsx';
import ReminderScheduler from '../screens/reminders/ReminderScheduler.jsx';
import PrimaryTabs from './PrimaryTabs.jsx';
import StackContainer from './StackContainer.jsx';

const SCREENS = {
  Tabs: PrimaryTabs,
  ...accountScreens,
  ...albumScreens,
  ...blockScreens,
  ...calendarFileScreens,
  ...circleScreens,
  ...eventScreens,
  ...inviteScreens,
  ...journalScreens,
  ...listScreens,
  ...lockScreens,
  ...notificationScreens,
  ...requestScreens,
  ...searchScreens,
  ...settingsScreens,
  ...sharedItemScreens,
  ...trackerScreens,
};

export default function SignedInStack() {
  return (
    <StackContainer screens={SCREENS}>
      <InviteLinkHandler />
      <MediaSync />
      <NotificationHandler />
      <ReminderScheduler />
      <UnreadCountSync />
    </StackContainer>
  );
}
