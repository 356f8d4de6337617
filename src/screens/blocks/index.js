import BlockedMembersScreen from './BlockedMembersScreen.jsx';

export default {BlockedMembers: BlockedMembersScreen};
