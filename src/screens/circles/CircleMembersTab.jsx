import {useNavigation} from '@react-navigation/native';
import InformationCircleIcon from 'react-native-heroicons/outline/esm/InformationCircleIcon.js';
import KeyIcon from 'react-native-heroicons/outline/esm/KeyIcon.js';
import UserPlusIcon from 'react-native-heroicons/outline/esm/UserPlusIcon.js';
import {useSelector} from 'react-redux';
import {MAX_CIRCLE_MEMBERS} from '../../../functions/shared/limits.js';
import Banner from '../../components/ui/Banner.jsx';
import Button from '../../components/ui/Button.jsx';
import InlineMessage from '../../components/ui/InlineMessage.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';
import ScrollContent from '../../components/ui/ScrollContent.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import {useNowMs} from '../../context/clock.jsx';
import {useMemberNames} from '../../hooks/useMemberNames.js';
import {useRecord} from '../../hooks/useRecord.js';
import {t} from '../../locales/i18n.js';
import {selectMembers} from '../../store/circles.js';
import {selectUserId} from '../../store/users.js';
import MemberRow from './MemberRow.jsx';

export default function CircleMembersTab({circleId}) {
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const circle = useRecord('circles', circleId);
  const members = useSelector(state => selectMembers(state, circleId));
  const isOwner = useSelector(selectUserId) === circle.ownerId;
  const {getName} = useMemberNames(circleId);

  return (
    <ScrollContent>
      {isOwner && (
        <Button
          icon={UserPlusIcon}
          label={t('invites.title')}
          onPress={() => navigation.navigate('Invite', {circleId})}
        />
      )}
      {circle.pendingInviteExpiresAt > nowMs && (
        <Banner icon={KeyIcon} color="amber" message={t('circles.invitePending')} />
      )}
      <SectionHeader
        title={t('circles.tabs.members')}
        detail={t('circles.memberCount', {count: circle.memberCount, max: MAX_CIRCLE_MEMBERS})}
      />
      <RowGroup>
        {members.map(member => (
          <MemberRow key={member.id} member={member} canRemove={isOwner} />
        ))}
      </RowGroup>
      {!isOwner && (
        <InlineMessage icon={InformationCircleIcon}>
          {t('circles.ownerInvites', {name: getName(circle.ownerId)})}
        </InlineMessage>
      )}
    </ScrollContent>
  );
}
