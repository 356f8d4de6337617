import circleScreens from '../screens/circles/index.js';
import eventScreens from '../screens/events/index.js';
import inviteScreens from '../screens/invites/index.js';
import InviteLinkHandler from '../screens/invites/InviteLinkHandler.jsx';
import requestScreens from '../screens/requests/index.js';
import settingsScreens from '../screens/settings/index.js';
import PrimaryTabs from './PrimaryTabs.jsx';
import StackContainer from './StackContainer.jsx';

const SCREENS = {
  Tabs: PrimaryTabs,
  ...circleScreens,
  ...eventScreens,
  ...inviteScreens,
  ...requestScreens,
  ...settingsScreens,
};

export default function SignedInStack() {
  return (
    <StackContainer screens={SCREENS}>
      <InviteLinkHandler />
    </StackContainer>
  );
}
