import LockClosedSolidIcon from 'react-native-heroicons/solid/esm/LockClosedIcon.js';
import UsersSolidIcon from 'react-native-heroicons/solid/esm/UsersIcon.js';
import {useRecord} from '../hooks/useRecord.js';
import {useVisibilityLabel} from '../hooks/useVisibilityLabel.js';
import Chip from './ui/Chip.jsx';

/** Shows who can see an item. A null `circleId` is private. */
export default function VisibilityChip({circleId, style}) {
  const circle = useRecord('circles', circleId);
  const label = useVisibilityLabel(circleId);
  const icon = circleId ? UsersSolidIcon : LockClosedSolidIcon;
  return <Chip icon={icon} label={label} color={circle?.color} style={style} />;
}
