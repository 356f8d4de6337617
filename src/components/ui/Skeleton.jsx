import {useEffect, useState} from 'react';
import {Animated, View} from 'react-native';
import {createThemedStyles} from '../../context/appearance.jsx';
import {useReducedMotion} from '../../hooks/useReducedMotion.js';
import {t} from '../../locales/i18n.js';
import {radii, spacing} from '../../theme.js';
import Card from './Card.jsx';

const PULSE_MS = 800;

/** Placeholder cards for a screen that has nothing cached yet. */
export default function Skeleton({cardCount = 3}) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const steps = [0.5, 1].map(toValue =>
      Animated.timing(opacity, {toValue, duration: PULSE_MS, useNativeDriver: true}),
    );
    const pulse = Animated.loop(Animated.sequence(steps));
    if (!isMotionReduced) {
      pulse.start();
    }
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, {opacity}]}>
      {Array.from({length: cardCount}, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: {gap: spacing.md},
  card: {flexDirection: 'row', alignItems: 'center'},
  tile: {width: 48, height: 48, borderRadius: radii.control, backgroundColor: colors.fill},
  lines: {flex: 1, gap: 10},
  line: {width: '75%', height: 12, borderRadius: radii.pill, backgroundColor: colors.fill},
  shortLine: {width: '45%'},
}));
