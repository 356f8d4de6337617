import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import Cog6ToothIcon from 'react-native-heroicons/outline/esm/Cog6ToothIcon.js';
import {useSelector} from 'react-redux';
import {toWallClock} from '../../../functions/shared/timeZones.js';
import Header from '../../components/ui/Header.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import Text from '../../components/ui/Text.jsx';
import {useDateFormatter, useNowMs, useRegion} from '../../context/clock.jsx';
import {useIsWindowNarrow} from '../../hooks/useWindowSize.js';
import {t} from '../../locales/i18n.js';
import {selectProfile} from '../../store/users.js';
import {MAX_COMPACT_FONT_SCALE, spacing} from '../../theme.js';
import NotificationsButton from '../notifications/NotificationsButton.jsx';
import SearchButton from '../search/SearchButton.jsx';
import QuickAddBar from './QuickAddBar.jsx';

const MAX_LARGE_GREETING_LENGTH = 22;

function getDayPeriod(time) {
  if (time >= '05:00' && time < '12:00') {
    return 'morning';
  }
  return time >= '12:00' && time < '18:00' ? 'afternoon' : 'evening';
}

export default function HomeHeader() {
  const navigation = useNavigation();
  const {timeZone} = useRegion();
  const {formatDate} = useDateFormatter();
  const {displayName} = useSelector(selectProfile);
  const {date, time} = toWallClock(useNowMs(), timeZone);
  const greeting = t(`home.greeting.${getDayPeriod(time)}`, {name: displayName});
  const isCompact = useIsWindowNarrow() || greeting.length > MAX_LARGE_GREETING_LENGTH;

  return (
    <Header
      actions={
        <>
          <SearchButton />
          <NotificationsButton />
        </>
      }
      leading={
        <IconButton
          icon={Cog6ToothIcon}
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }>
      <View style={styles.greeting}>
        <Text
          variant="caption"
          color="onHeaderMuted"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {formatDate(date, 'long')}
        </Text>
        <Text
          role="heading"
          variant={isCompact ? 'title' : 'display'}
          color="onHeader"
          maxFontSizeMultiplier={1}>
          {greeting}
        </Text>
      </View>
      <QuickAddBar />
    </Header>
  );
}

const styles = StyleSheet.create({
  greeting: {paddingHorizontal: spacing.xs},
});
