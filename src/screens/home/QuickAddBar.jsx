import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import CalendarIcon from 'react-native-heroicons/outline/esm/CalendarIcon.js';
import CheckCircleIcon from 'react-native-heroicons/outline/esm/CheckCircleIcon.js';
import PaperAirplaneIcon from 'react-native-heroicons/outline/esm/PaperAirplaneIcon.js';
import PencilSquareIcon from 'react-native-heroicons/outline/esm/PencilSquareIcon.js';
import Icon from '../../components/ui/Icon.jsx';
import Text from '../../components/ui/Text.jsx';
import Touchable from '../../components/ui/Touchable.jsx';
import {createThemedStyles} from '../../context/appearance.jsx';
import {useIsWindowNarrow} from '../../hooks/useWindowSize.js';
import {t} from '../../locales/i18n.js';
import {MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing} from '../../theme.js';
import {useQuickLog} from '../trackers/useQuickLog.jsx';

function QuickAddButton({itemType, icon, onPress}) {
  const styles = useStyles();
  const isNarrow = useIsWindowNarrow();
  return (
    <Touchable aria-label={t(`home.addLabel.${itemType}`)} style={styles.button} onPress={onPress}>
      {!isNarrow && <Icon icon={icon} size={18} color="onHeader" />}
      <Text variant="captionStrong" color="onHeader" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {t(`home.add.${itemType}`)}
      </Text>
    </Touchable>
  );
}

export default function QuickAddBar() {
  const styles = useStyles();
  const navigation = useNavigation();
  const openQuickLog = useQuickLog();
  return (
    <View style={styles.bar}>
      <QuickAddButton
        itemType="event"
        icon={CalendarIcon}
        onPress={() => navigation.navigate('EventForm')}
      />
      <QuickAddButton
        itemType="request"
        icon={PaperAirplaneIcon}
        onPress={() => navigation.navigate('RequestForm')}
      />
      <QuickAddButton
        itemType="note"
        icon={PencilSquareIcon}
        onPress={() => navigation.navigate('NoteEditor')}
      />
      <QuickAddButton itemType="log" icon={CheckCircleIcon} onPress={openQuickLog} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {flexDirection: 'row', gap: 6},
  button: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.headerControl,
  },
}));
