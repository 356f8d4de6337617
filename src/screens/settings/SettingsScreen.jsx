import ArrowDownTrayIcon from 'react-native-heroicons/outline/esm/ArrowDownTrayIcon.js';
import TrashIcon from 'react-native-heroicons/outline/esm/TrashIcon.js';
import {useSelector} from 'react-redux';
import Avatar from '../../components/ui/Avatar.jsx';
import BackButton from '../../components/ui/BackButton.jsx';
import Header from '../../components/ui/Header.jsx';
import Row from '../../components/ui/Row.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';
import Screen from '../../components/ui/Screen.jsx';
import ScrollContent from '../../components/ui/ScrollContent.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import Text from '../../components/ui/Text.jsx';
import {usePlatform} from '../../context/platform.js';
import {t} from '../../locales/i18n.js';
import {selectCircles} from '../../store/circles.js';
import {selectProfile} from '../../store/users.js';
import ExportCalendarRow from '../calendarFiles/ExportCalendarRow.jsx';
import ImportCalendarRow from '../calendarFiles/ImportCalendarRow.jsx';
import AppLockSettings from '../lock/AppLockSettings.jsx';
import NotificationSettingsSection from '../notifications/NotificationSettingsSection.jsx';
import DisplaySettings from './DisplaySettings.jsx';
import LeaveCircleRow from './LeaveCircleRow.jsx';
import SharingSettings from './SharingSettings.jsx';
import SignOutRow from './SignOutRow.jsx';

export default function SettingsScreen({navigation}) {
  const {deviceInfo} = usePlatform();
  const profile = useSelector(selectProfile);
  const circles = useSelector(selectCircles);
  return (
    <Screen>
      <Header title={t('settings.title')} leading={<BackButton />} />
      <ScrollContent>
        <RowGroup>
          <Row
            leading={<Avatar userId={profile.id} name={profile.displayName} />}
            title={profile.displayName}
            subtitle={profile.email}
            accessibilityHint={t('settings.nameTitle')}
            onPress={() => navigation.navigate('NameForm')}
          />
        </RowGroup>
        <NotificationSettingsSection />
        <SectionHeader title={t('settings.privacy')} />
        <SharingSettings />
        <AppLockSettings />
        <SectionHeader title={t('settings.display')} />
        <DisplaySettings />
        <SectionHeader title={t('settings.yourData')} />
        <RowGroup>
          <ImportCalendarRow onPress={() => navigation.navigate('CalendarImport')} />
          <ExportCalendarRow />
          <Row
            icon={ArrowDownTrayIcon}
            title={t('account.exportTitle')}
            onPress={() => navigation.navigate('Export')}
          />
          {circles.length > 0 && <LeaveCircleRow circles={circles} />}
          <SignOutRow />
          <Row
            icon={TrashIcon}
            color="danger"
            title={t('account.deleteTitle')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
        <Text variant="caption" color="textMuted" align="center">
          {t('settings.version', {version: deviceInfo.getDetails().appVersion})}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
