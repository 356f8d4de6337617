import CheckCircleSolidIcon from 'react-native-heroicons/solid/esm/CheckCircleIcon.js';
import ExclamationTriangleSolidIcon from 'react-native-heroicons/solid/esm/ExclamationTriangleIcon.js';
import {shallowEqual, useSelector} from 'react-redux';
import InlineMessage from '../../components/ui/InlineMessage.jsx';
import {useDateFormatter, useRegion} from '../../context/clock.jsx';
import {t} from '../../locales/i18n.js';
import {selectConflicts} from '../../store/events.js';

/** Says whether the user is free at the time of `proposal`, or names their event that it clashes with. */
export default function ConflictStatus({proposal, requestId, style}) {
  const {timeZone} = useRegion();
  const {formatTimeRange} = useDateFormatter();
  const conflicts = useSelector(
    state => selectConflicts(state, {proposal, requestId, timeZone}),
    shallowEqual,
  );

  if (!conflicts) {
    return null;
  }
  if (conflicts.length === 0) {
    return (
      <InlineMessage icon={CheckCircleSolidIcon} color="success" style={style}>
        {t('requests.free')}
      </InlineMessage>
    );
  }
  const [conflict, ...otherConflicts] = conflicts;
  return (
    <InlineMessage icon={ExclamationTriangleSolidIcon} color="amber" style={style}>
      {t('requests.conflict', {
        title: conflict.title,
        time: formatTimeRange(conflict),
        count: otherConflicts.length,
      })}
    </InlineMessage>
  );
}
