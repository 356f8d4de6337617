import {View} from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/esm/CheckIcon.js';
import StoredImage from '../../components/media/StoredImage.jsx';
import Icon from '../../components/ui/Icon.jsx';
import Text from '../../components/ui/Text.jsx';
import Touchable from '../../components/ui/Touchable.jsx';
import {createThemedStyles} from '../../context/appearance.jsx';
import {getTint, radii, spacing} from '../../theme.js';

/** One image of an album's grid. With a boolean `isSelected` it is a checkbox. */
export default function ImageTile({item, caption, imageStyle, isSelected, ...touchableProps}) {
  const styles = useStyles();
  const isCheckbox = isSelected !== undefined;
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      style={{width: imageStyle.width}}
      {...touchableProps}>
      <StoredImage
        collection="mediaItems"
        record={item}
        style={[imageStyle, isSelected && styles.selectedImage]}
      />
      {Boolean(caption) && (
        <Text variant="caption" numberOfLines={2} style={styles.caption}>
          {caption}
        </Text>
      )}
      {isCheckbox && (
        <View style={[styles.checkbox, isSelected && styles.checkedCheckbox]}>
          {isSelected && <Icon icon={CheckIcon} size={14} color="onAccent" strokeWidth={3} />}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  selectedImage: {transform: [{scale: 0.88}]},
  caption: {paddingTop: 6, paddingHorizontal: 2},
  checkbox: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.onHeader,
    backgroundColor: getTint(colors.black, 0.25),
  },
  checkedCheckbox: {backgroundColor: colors.accent},
}));
