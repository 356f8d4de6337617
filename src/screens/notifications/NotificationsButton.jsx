import {useNavigation} from '@react-navigation/native';
import BellIcon from 'react-native-heroicons/outline/esm/BellIcon.js';
import IconButton from '../../components/ui/IconButton.jsx';
import {t} from '../../locales/i18n.js';
import {useBadgeCount} from './useBadgeCount.js';

export default function NotificationsButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={BellIcon}
      label={t('notifications.title')}
      badgeCount={useBadgeCount()}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
