import {useNavigation} from '@react-navigation/native';
import ArrowLeftIcon from 'react-native-heroicons/outline/esm/ArrowLeftIcon.js';
import XMarkIcon from 'react-native-heroicons/outline/esm/XMarkIcon.js';
import {t} from '../../locales/i18n.js';
import IconButton from './IconButton.jsx';

/** Leaves the screen. A form passes `isClose` for a cross in place of the arrow. */
export default function BackButton({isClose}) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={isClose ? XMarkIcon : ArrowLeftIcon}
      label={t(isClose ? 'common.close' : 'common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}
