import {View} from 'react-native';
import Touchable from '../../components/ui/Touchable.jsx';
import {useDateFormatter} from '../../context/clock.jsx';
import {t} from '../../locales/i18n.js';
import {getInitial} from '../../utils/text.js';
import {useOpenEntry} from './useOpenEntry.js';

/** Opens `entry`. Its label puts in words what `children` show by position, colour, outline and initial. */
export default function EntryButton({entry, surfaceStyle, children, ...touchableProps}) {
  const openEntry = useOpenEntry(entry);
  const {formatRelativeDate, formatTimeRange} = useDateFormatter();
  const dates = [...new Set([entry.firstDate, entry.lastDate])];
  // The label starts with the visible text, which is what a user of voice control says.
  const labelParts = [
    entry.ownerName && getInitial(entry.ownerName),
    entry.title,
    formatTimeRange(entry),
    entry.requestId && t('calendar.tentative'),
    entry.place,
    dates.map(date => formatRelativeDate(date)).join(' – '),
    entry.ownerName && t('events.ownedBy', {name: entry.ownerName}),
    entry.circleId ? (entry.circleName ?? t('visibility.formerCircle')) : t('visibility.private'),
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={openEntry}
      {...touchableProps}>
      <View style={surfaceStyle}>{children}</View>
    </Touchable>
  );
}
