import {View} from 'react-native';
import CalendarIcon from 'react-native-heroicons/outline/esm/CalendarIcon.js';
import DocumentTextIcon from 'react-native-heroicons/outline/esm/DocumentTextIcon.js';
import ListBulletIcon from 'react-native-heroicons/outline/esm/ListBulletIcon.js';
import PhotoIcon from 'react-native-heroicons/outline/esm/PhotoIcon.js';
import {useSelector} from 'react-redux';
import CardSegment from '../../components/ui/CardSegment.jsx';
import IconTile from '../../components/ui/IconTile.jsx';
import Text from '../../components/ui/Text.jsx';
import Touchable from '../../components/ui/Touchable.jsx';
import {createThemedStyles} from '../../context/appearance.jsx';
import {useDateFormatter, useRegion} from '../../context/clock.jsx';
import {getSpanDates} from '../../domain/timeSpans.js';
import {useIsWindowNarrow} from '../../hooks/useWindowSize.js';
import {t} from '../../locales/i18n.js';
import {selectChildren} from '../../store/sharedItems.js';
import {MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing} from '../../theme.js';
import {
  CHILD_COLLECTIONS,
  formatChildCount,
  getItemTitle,
  isActivePlan,
} from './sharedItemPresentation.js';

const ICONS = {
  albums: PhotoIcon,
  events: CalendarIcon,
  listItems: ListBulletIcon,
  lists: ListBulletIcon,
  mediaItems: PhotoIcon,
  notes: DocumentTextIcon,
};

function useItemCaption({collection, record, parentTitle}) {
  const {timeZone} = useRegion();
  const {formatDate} = useDateFormatter();
  const childCollection = CHILD_COLLECTIONS[collection];
  const childCount = useSelector(state =>
    childCollection ? selectChildren(state, childCollection, record.id).length : 0,
  );

  if (!record) {
    return parentTitle
      ? t('sharedItems.inParent', {title: parentTitle})
      : t(`sharedItems.inHiddenParent.${collection}`);
  }
  if (collection === 'events') {
    const kind = record.sourceRequestId ? 'plan' : 'event';
    const date = formatDate(getSpanDates(record, timeZone).firstDate);
    return `${t(`sharedItems.kinds.${kind}`)} · ${record.rrule ? t('sharedItems.repeats') : date}`;
  }
  const kindName = t(`sharedItems.kinds.${record.type ?? record.kind}`);
  return childCollection
    ? `${kindName} · ${formatChildCount(childCollection, childCount)}`
    : kindName;
}

/** Returns the row's button as `{label, onButtonPress}`, and what a press on the rest of it does. */
function getRowActions(item, circle, {openItem, unshareItem, deleteItem, showItemMenu}) {
  if (!item.record) {
    return {label: t('sharedItems.delete.label'), onButtonPress: deleteItem};
  }
  return isActivePlan(item, circle)
    ? {label: t('sharedItems.open'), onButtonPress: openItem}
    : {label: t('sharedItems.unshare.label'), onButtonPress: unshareItem, onPress: showItemMenu};
}

/** `actions` is the result of `useSharedItemActions`. */
export default function SharedItemRow({item, circle, actions, isFirst, isLast}) {
  const styles = useStyles();
  const isNarrow = useIsWindowNarrow();
  const title = getItemTitle(item);
  const caption = useItemCaption(item);
  const {label, onButtonPress, onPress} = getRowActions(item, circle, actions);
  const Summary = onPress ? Touchable : View;

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <View style={styles.row}>
        <Summary style={styles.summary} onPress={onPress && (() => onPress(item))}>
          {!isNarrow && <IconTile icon={ICONS[item.collection]} color={circle.color} />}
          <View style={styles.text}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {caption}
            </Text>
          </View>
        </Summary>
        <Touchable
          aria-label={`${label}: ${title}`}
          style={styles.button}
          onPress={() => onButtonPress(item)}>
          <View style={styles.pill}>
            <Text variant="captionStrong" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {label}
            </Text>
          </View>
        </Touchable>
      </View>
    </CardSegment>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: {flex: 1},
  button: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
}));
