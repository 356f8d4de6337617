import {useNavigation} from '@react-navigation/native';
import EyeSlashIcon from 'react-native-heroicons/outline/esm/EyeSlashIcon.js';
import {t} from '../locales/i18n.js';
import BackButton from './ui/BackButton.jsx';
import EmptyState from './ui/EmptyState.jsx';
import Header from './ui/Header.jsx';
import Screen from './ui/Screen.jsx';
import ScrollContent from './ui/ScrollContent.jsx';

/** Stands in for a screen whose item was deleted or un-shared while it was open. */
export default function UnavailableScreen({
  headerTitle,
  title = t('unavailable.title'),
  message = t('unavailable.message'),
}) {
  const navigation = useNavigation();
  return (
    <Screen>
      <Header title={headerTitle} leading={<BackButton />} />
      <ScrollContent>
        <EmptyState
          icon={EyeSlashIcon}
          color="private"
          title={title}
          message={message}
          actionLabel={t('common.goBack')}
          onAction={() => navigation.goBack()}
        />
      </ScrollContent>
    </Screen>
  );
}
