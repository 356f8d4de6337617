import {View} from 'react-native';
import {createThemedStyles} from '../../context/appearance.jsx';
import {useNowMs, useRegion} from '../../context/clock.jsx';
import {getMinuteOfDay} from '../../domain/calendarLayout.js';
import {radii} from '../../theme.js';
import {MINUTE_HEIGHT} from './TimeGrid.jsx';

export default function NowLine({date}) {
  const styles = useStyles();
  const {timeZone} = useRegion();
  const top = getMinuteOfDay(useNowMs(), date, timeZone) * MINUTE_HEIGHT;
  return (
    <View style={[styles.nowLine, {top}]}>
      <View style={styles.nowDot} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  nowLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
  nowDot: {
    width: 8,
    height: 8,
    top: -3,
    left: -3,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
}));
