import {useSelector} from 'react-redux';
import {getAnswer} from '../../../functions/shared/requests.js';
import Avatar from '../../components/ui/Avatar.jsx';
import Row from '../../components/ui/Row.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';
import {useMemberNames} from '../../hooks/useMemberNames.js';
import {t} from '../../locales/i18n.js';
import {selectExplainedDeclines} from '../../store/requests.js';

/** The reasons given for declining the current proposal of `request`. */
export default function DeclineReasons({request}) {
  const {getLabel, getName} = useMemberNames(request.circleId);
  const declines = useSelector(state => selectExplainedDeclines(state, request.id)).filter(
    ({proposalId, userId}) =>
      proposalId === request.currentProposalId && getAnswer(request, userId) === 'decline',
  );

  if (declines.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {declines.map(({userId, reason}) => (
        <Row
          key={userId}
          leading={<Avatar userId={userId} name={getName(userId)} size={36} />}
          title={t('requests.declinedBy', {name: getLabel(userId)})}
          subtitle={t('requests.quote', {text: reason})}
        />
      ))}
    </RowGroup>
  );
}
