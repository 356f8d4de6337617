import {useWindowDimensions} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';

const NOTCHED_PHONE_INSETS = {top: 47, bottom: 34, left: 0, right: 0};
const SMALL_PHONE_INSETS = {top: 20, bottom: 0, left: 0, right: 0};
const MIN_NOTCHED_PHONE_HEIGHT = 700;

/** Supplies the safe-area insets of a phone of the window's height. */
export default function PhoneInsetsProvider({children}) {
  const {height} = useWindowDimensions();
  return (
    <SafeAreaInsetsContext
      value={height >= MIN_NOTCHED_PHONE_HEIGHT ? NOTCHED_PHONE_INSETS : SMALL_PHONE_INSETS}>
      {children}
    </SafeAreaInsetsContext>
  );
}
