import {useWindowDimensions, View} from 'react-native';
import BackspaceIcon from 'react-native-heroicons/outline/esm/BackspaceIcon.js';
import Icon from '../../components/ui/Icon.jsx';
import Text from '../../components/ui/Text.jsx';
import Touchable from '../../components/ui/Touchable.jsx';
import {createThemedStyles} from '../../context/appearance.jsx';
import {t} from '../../locales/i18n.js';
import {radii, spacing} from '../../theme.js';

const DIGIT_ROWS = ['123', '456', '789'];
const MAX_KEY_SIZE = 76;
const KEY_SIZE_PER_WINDOW_HEIGHT = 0.1;

/** `extraKey`, `{icon, label, onPress}`, fills the corner beside the zero. */
export default function Keypad({extraKey, disabled, onDigit, onDelete}) {
  const styles = useStyles();
  const size = Math.min(useWindowDimensions().height * KEY_SIZE_PER_WINDOW_HEIGHT, MAX_KEY_SIZE);
  const keyStyle = [styles.key, {width: size, height: size}];

  const renderDigitKey = digit => (
    <Touchable
      key={digit}
      disabled={disabled}
      style={[keyStyle, styles.digitKey]}
      onPress={() => onDigit(digit)}>
      <Text color="onHeader" allowFontScaling={false} style={styles.digit}>
        {digit}
      </Text>
    </Touchable>
  );
  const renderIconKey = ({icon, label, onPress}) => (
    <Touchable aria-label={label} style={keyStyle} onPress={onPress}>
      <Icon icon={icon} size={28} color="onHeader" />
    </Touchable>
  );

  return (
    <View style={{gap: size / 5}}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        {extraKey ? renderIconKey(extraKey) : <View style={keyStyle} />}
        {renderDigitKey('0')}
        {renderIconKey({icon: BackspaceIcon, label: t('lock.deleteDigit'), onPress: onDelete})}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', gap: spacing.xl},
  key: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill},
  digitKey: {backgroundColor: colors.headerControl},
  digit: {fontSize: 30, lineHeight: 36},
}));
