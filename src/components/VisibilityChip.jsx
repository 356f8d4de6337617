import LockClosedSolidIcon from 'react-native-heroicons/solid/esm/LockClosedIcon.js';
import UsersSolidIcon from 'react-native-heroicons/solid/esm/UsersIcon.js';
import {useSelector} from 'react-redux';
import {useRecord} from '../hooks/useRecord.js';
import {t} from '../locales/i18n.js';
import {selectAreCirclesLoading} from '../store/circles.js';
import Chip from './ui/Chip.jsx';

/** Shows who can see an item: "Only me" for a null `circleId`, else the circle. */
export default function VisibilityChip({circleId, style}) {
  const circle = useRecord('circles', circleId);
  const isLoading = useSelector(selectAreCirclesLoading);
  if (!circleId) {
    return <Chip icon={LockClosedSolidIcon} label={t('visibility.private')} style={style} />;
  }
  return (
    <Chip
      icon={UsersSolidIcon}
      label={circle?.name ?? t(isLoading ? 'circles.circle' : 'visibility.formerCircle')}
      color={circle?.color}
      style={style}
    />
  );
}
