import BookOpenSolidIcon from 'react-native-heroicons/solid/esm/BookOpenIcon.js';
import FireSolidIcon from 'react-native-heroicons/solid/esm/FireIcon.js';
import GlobeEuropeAfricaSolidIcon from 'react-native-heroicons/solid/esm/GlobeEuropeAfricaIcon.js';
import HeartSolidIcon from 'react-native-heroicons/solid/esm/HeartIcon.js';
import HomeSolidIcon from 'react-native-heroicons/solid/esm/HomeIcon.js';
import MusicalNoteSolidIcon from 'react-native-heroicons/solid/esm/MusicalNoteIcon.js';
import SparklesSolidIcon from 'react-native-heroicons/solid/esm/SparklesIcon.js';
import SunSolidIcon from 'react-native-heroicons/solid/esm/SunIcon.js';
import ArchIcon from './ui/ArchIcon.jsx';

export const CIRCLE_ICONS = {
  heart: HeartSolidIcon,
  home: HomeSolidIcon,
  fire: FireSolidIcon,
  sparkles: SparklesSolidIcon,
  sun: SunSolidIcon,
  music: MusicalNoteSolidIcon,
  globe: GlobeEuropeAfricaSolidIcon,
  book: BookOpenSolidIcon,
};

export default function CircleIcon({circle, width}) {
  return <ArchIcon isFilled icon={CIRCLE_ICONS[circle.icon]} color={circle.color} width={width} />;
}
