import InviteScreen from './InviteScreen.jsx';
import JoinCircleScreen from './JoinCircleScreen.jsx';

export default {Invite: InviteScreen, JoinCircle: JoinCircleScreen};
