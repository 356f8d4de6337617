import {View} from 'react-native';
import {createThemedStyles} from '../../context/appearance.jsx';
import {radii, spacing} from '../../theme.js';
import Touchable from './Touchable.jsx';

/** A padded surface. With `onPress`, the whole card is a button. */
export default function Card({style, ...viewProps}) {
  const styles = useStyles();
  const Container = viewProps.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  },
}));
