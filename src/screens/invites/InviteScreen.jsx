import {useState} from 'react';
import CheckCircleIcon from 'react-native-heroicons/outline/esm/CheckCircleIcon.js';
import InformationCircleIcon from 'react-native-heroicons/outline/esm/InformationCircleIcon.js';
import KeyIcon from 'react-native-heroicons/outline/esm/KeyIcon.js';
import PlusIcon from 'react-native-heroicons/outline/esm/PlusIcon.js';
import {useSelector} from 'react-redux';
import {MAX_CIRCLE_MEMBERS} from '../../../functions/shared/limits.js';
import UnsentStatus from '../../components/UnsentStatus.jsx';
import BackButton from '../../components/ui/BackButton.jsx';
import Banner from '../../components/ui/Banner.jsx';
import Button from '../../components/ui/Button.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import Footer from '../../components/ui/Footer.jsx';
import Header from '../../components/ui/Header.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';
import Screen from '../../components/ui/Screen.jsx';
import ScrollContent from '../../components/ui/ScrollContent.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import {useNowMs} from '../../context/clock.jsx';
import {useMemberNames} from '../../hooks/useMemberNames.js';
import {useRecord} from '../../hooks/useRecord.js';
import {useServerAction} from '../../hooks/useServerAction.js';
import {t} from '../../locales/i18n.js';
import {createInvite} from '../../services/invites.js';
import {selectMembers} from '../../store/circles.js';
import {selectPendingInvites} from '../../store/invites.js';
import MissingCircleScreen from '../circles/MissingCircleScreen.jsx';
import InviteCodeCard from './InviteCodeCard.jsx';
import PendingInviteRow from './PendingInviteRow.jsx';

export default function InviteScreen({navigation, route}) {
  const {circleId} = route.params;
  const nowMs = useNowMs();
  const circle = useRecord('circles', circleId);
  const invites = useSelector(state => selectPendingInvites(state, circleId, nowMs));
  const members = useSelector(state => selectMembers(state, circleId));
  const {formatLabels} = useMemberNames(circleId);
  const [initialMemberCount] = useState(circle?.memberCount);
  const [selectedInviteId, setSelectedInviteId] = useState(null);
  const creation = useServerAction(createInvite, {
    onSuccess: ({inviteId}) => setSelectedInviteId(inviteId),
  });

  if (!circle) {
    return <MissingCircleScreen circleId={circleId} />;
  }
  const selectedInvite = invites.find(invite => invite.id === selectedInviteId) ?? invites[0];
  const memberCountText = t('circles.memberCount', {
    count: circle.memberCount,
    max: MAX_CIRCLE_MEMBERS,
  });
  const joinedIds = members.slice(initialMemberCount).map(({userId}) => userId);
  const joinedText = joinedIds.length > 0 && t('invites.joined', {names: formatLabels(joinedIds)});
  const hasInvited = Boolean(selectedInvite || joinedText);

  function renderEmptyState() {
    if (joinedText) {
      return (
        <EmptyState
          icon={CheckCircleIcon}
          color={circle.color}
          title={joinedText}
          message={t('invites.joinedMessage')}
          actionLabel={t('common.done')}
          onAction={() => navigation.goBack()}
        />
      );
    }
    return (
      <EmptyState
        icon={KeyIcon}
        color={circle.color}
        title={t('invites.emptyTitle')}
        message={t('invites.emptyMessage')}
      />
    );
  }

  return (
    <Screen>
      <Header
        title={t('invites.title')}
        subtitle={`${memberCountText} · ${circle.name}`}
        leading={<BackButton />}
      />
      <ScrollContent>
        {circle.memberCount >= MAX_CIRCLE_MEMBERS && (
          <Banner icon={InformationCircleIcon} color="amber" message={t('invites.full')} />
        )}
        {selectedInvite ? (
          <>
            {joinedText && <Banner icon={CheckCircleIcon} color="success" message={joinedText} />}
            <InviteCodeCard invite={selectedInvite} color={circle.color} />
            <SectionHeader title={t('invites.pending')} />
            <RowGroup>
              {invites.map(invite => (
                <PendingInviteRow
                  key={invite.id}
                  invite={invite}
                  onSelect={() => setSelectedInviteId(invite.id)}
                />
              ))}
            </RowGroup>
          </>
        ) : (
          renderEmptyState()
        )}
      </ScrollContent>
      <Footer>
        <UnsentStatus record={circle} />
        <Button
          icon={PlusIcon}
          variant={hasInvited ? 'secondary' : 'primary'}
          label={t(hasInvited ? 'invites.createAnother' : 'invites.create')}
          isBusy={creation.isPending}
          disabled={circle.isUnsent}
          onPress={() => creation.mutate(circleId)}
        />
      </Footer>
    </Screen>
  );
}
