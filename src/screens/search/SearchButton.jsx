import {useNavigation} from '@react-navigation/native';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/esm/MagnifyingGlassIcon.js';
import IconButton from '../../components/ui/IconButton.jsx';
import {t} from '../../locales/i18n.js';

export default function SearchButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={MagnifyingGlassIcon}
      label={t('search.title')}
      onPress={() => navigation.navigate('Search')}
    />
  );
}
