import {useSelector} from 'react-redux';
import {useMemberNames} from '../../hooks/useMemberNames.js';
import {t} from '../../locales/i18n.js';
import {selectMembers} from '../../store/circles.js';

/** Returns the members of `circleId` as one phrase, such as "You, Jonas and Priya". */
export function useMemberSummary(circleId) {
  const members = useSelector(state => selectMembers(state, circleId));
  const {summarizeLabels} = useMemberNames(circleId);
  return members.length > 1
    ? summarizeLabels(members.map(({userId}) => userId))
    : t('circles.onlyYou');
}
