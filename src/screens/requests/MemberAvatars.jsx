import AvatarStack from '../../components/ui/AvatarStack.jsx';
import {useMemberNames} from '../../hooks/useMemberNames.js';

/** The avatars of `userIds`, who are present or former members of `circleId`. */
export default function MemberAvatars({circleId, userIds}) {
  const {getName} = useMemberNames(circleId);
  return <AvatarStack members={userIds.map(userId => ({userId, displayName: getName(userId)}))} />;
}
