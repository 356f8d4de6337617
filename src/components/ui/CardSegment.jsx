import {View} from 'react-native';
import {createThemedStyles} from '../../context/appearance.jsx';
import {radii, spacing} from '../../theme.js';
import Divider from './Divider.jsx';

/** One row of a card in a virtualised list, which cannot wrap its rows in a `RowGroup`. */
export default function CardSegment({isFirst, isLast, style, children}) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last, style]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  segment: {paddingHorizontal: spacing.lg, backgroundColor: colors.card},
  first: {borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  last: {borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card},
}));
