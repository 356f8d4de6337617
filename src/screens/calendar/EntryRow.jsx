import {StyleSheet, View} from 'react-native';
import Text from '../../components/ui/Text.jsx';
import Touchable from '../../components/ui/Touchable.jsx';
import VisibilityChip from '../../components/VisibilityChip.jsx';
import {useColors} from '../../context/appearance.jsx';
import {useDateFormatter} from '../../context/clock.jsx';
import {t} from '../../locales/i18n.js';
import {getSurfaceStyle} from './entryStyles.js';
import {useOpenEntry} from './useOpenEntry.js';

/** One line of an agenda. It ends with the entry's visibility, unless `trailing` replaces that. */
export default function EntryRow({entry, timeText, leading, trailing}) {
  const colors = useColors();
  const openEntry = useOpenEntry(entry);
  const {formatSpan} = useDateFormatter();
  const details = [
    timeText,
    entry.requestId && t('calendar.tentative'),
    entry.ownerName,
    entry.place,
  ];
  const markerStyle = entry.requestId
    ? getSurfaceStyle(entry, colors)
    : {backgroundColor: colors[entry.color]};
  return (
    <Touchable style={styles.row} accessibilityHint={formatSpan(entry)} onPress={openEntry}>
      {leading}
      <View style={[styles.marker, markerStyle]} />
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {entry.title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={3}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {trailing ?? <VisibilityChip circleId={entry.circleId} style={styles.chip} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 10},
  marker: {width: 4, alignSelf: 'stretch', borderRadius: 2},
  text: {flex: 1},
  chip: {maxWidth: '36%'},
});
