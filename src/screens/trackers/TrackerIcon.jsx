import AcademicCapIcon from 'react-native-heroicons/outline/esm/AcademicCapIcon.js';
import BanknotesIcon from 'react-native-heroicons/outline/esm/BanknotesIcon.js';
import BeakerIcon from 'react-native-heroicons/outline/esm/BeakerIcon.js';
import BoltIcon from 'react-native-heroicons/outline/esm/BoltIcon.js';
import BookOpenIcon from 'react-native-heroicons/outline/esm/BookOpenIcon.js';
import CheckCircleIcon from 'react-native-heroicons/outline/esm/CheckCircleIcon.js';
import FaceSmileIcon from 'react-native-heroicons/outline/esm/FaceSmileIcon.js';
import HeartIcon from 'react-native-heroicons/outline/esm/HeartIcon.js';
import MoonIcon from 'react-native-heroicons/outline/esm/MoonIcon.js';
import MusicalNoteIcon from 'react-native-heroicons/outline/esm/MusicalNoteIcon.js';
import ScaleIcon from 'react-native-heroicons/outline/esm/ScaleIcon.js';
import SunIcon from 'react-native-heroicons/outline/esm/SunIcon.js';
import IconTile from '../../components/ui/IconTile.jsx';

export const TRACKER_ICONS = {
  check: CheckCircleIcon,
  drink: BeakerIcon,
  energy: BoltIcon,
  book: BookOpenIcon,
  mood: FaceSmileIcon,
  sleep: MoonIcon,
  heart: HeartIcon,
  scale: ScaleIcon,
  money: BanknotesIcon,
  sun: SunIcon,
  music: MusicalNoteIcon,
  study: AcademicCapIcon,
};

export default function TrackerIcon({tracker}) {
  // The rules accept any icon name, so a later release on another device can store one that is missing here.
  return <IconTile icon={TRACKER_ICONS[tracker.icon] ?? CheckCircleIcon} color={tracker.color} />;
}
