import {useSelector} from 'react-redux';
import {useMemberNames} from '../../hooks/useMemberNames.js';
import {useRecord} from '../../hooks/useRecord.js';
import {t} from '../../locales/i18n.js';
import {selectHasUnsyncedMembers, selectMembers} from '../../store/circles.js';

/** Returns the members of `circleId` as one phrase, such as "You, Jonas and Priya". */
export function useMemberSummary(circleId) {
  const circle = useRecord('circles', circleId);
  const members = useSelector(state => selectMembers(state, circleId));
  const hasUnsyncedMembers = useSelector(state => selectHasUnsyncedMembers(state, circleId));
  const {summarizeLabels} = useMemberNames(circleId);
  if (hasUnsyncedMembers) {
    return t('circles.memberTotal', {count: circle.memberCount});
  }
  return members.length > 1
    ? summarizeLabels(members.map(({userId}) => userId))
    : t('circles.onlyYou');
}
