import LockClosedSolidIcon from 'react-native-heroicons/solid/esm/LockClosedIcon.js';
import UsersSolidIcon from 'react-native-heroicons/solid/esm/UsersIcon.js';
import {useRecord} from '../hooks/useRecord.js';
import {t} from '../locales/i18n.js';
import Chip from './ui/Chip.jsx';

/** Shows who can see an item: "Only me" for a null `circleId`, else the circle. */
export default function VisibilityChip({circleId, style}) {
  const circle = useRecord('circles', circleId);
  if (!circleId) {
    return <Chip icon={LockClosedSolidIcon} label={t('visibility.private')} style={style} />;
  }
  return (
    <Chip
      icon={UsersSolidIcon}
      label={circle?.name ?? t('visibility.formerCircle')}
      color={circle?.color}
      style={style}
    />
  );
}
