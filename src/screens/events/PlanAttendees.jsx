import {useNavigation} from '@react-navigation/native';
import ArrowPathIcon from 'react-native-heroicons/outline/esm/ArrowPathIcon.js';
import PaperAirplaneIcon from 'react-native-heroicons/outline/esm/PaperAirplaneIcon.js';
import UsersIcon from 'react-native-heroicons/outline/esm/UsersIcon.js';
import {isRescheduling} from '../../../functions/shared/requests.js';
import Banner from '../../components/ui/Banner.jsx';
import Row from '../../components/ui/Row.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';
import {useDateFormatter} from '../../context/clock.jsx';
import {useMemberNames} from '../../hooks/useMemberNames.js';
import {t} from '../../locales/i18n.js';
import MemberAvatars from '../requests/MemberAvatars.jsx';

/** Who is going to the confirmed plan `request`, and the link to it. */
export default function PlanAttendees({request}) {
  const navigation = useNavigation();
  const {formatSpan} = useDateFormatter();
  const {formatLabels, getLabel} = useMemberNames(request.circleId);
  const proposal = request.currentProposal;
  const openRequest = () => navigation.navigate('RequestDetail', {requestId: request.id});

  return (
    <>
      {isRescheduling(request) && (
        <Banner
          icon={ArrowPathIcon}
          color="amber"
          message={t('events.newTimeProposed', {
            name: getLabel(proposal.authorId),
            time: formatSpan(proposal),
          })}
          actionLabel={t('events.viewProposal')}
          onAction={openRequest}
        />
      )}
      <RowGroup>
        <Row
          icon={UsersIcon}
          title={t('events.attendeeCount', {count: request.attendeeIds.length})}
          subtitle={formatLabels(request.attendeeIds)}
          trailing={<MemberAvatars circleId={request.circleId} userIds={request.attendeeIds} />}
        />
        <Row icon={PaperAirplaneIcon} title={t('events.openRequest')} onPress={openRequest} />
      </RowGroup>
    </>
  );
}
