import {useSelector} from 'react-redux';
import Avatar from '../../components/ui/Avatar.jsx';
import BackButton from '../../components/ui/BackButton.jsx';
import Header from '../../components/ui/Header.jsx';
import Row from '../../components/ui/Row.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';
import Screen from '../../components/ui/Screen.jsx';
import ScrollContent from '../../components/ui/ScrollContent.jsx';
import {t} from '../../locales/i18n.js';
import {selectProfile} from '../../store/users.js';
import SignOutRow from './SignOutRow.jsx';

export default function SettingsScreen() {
  const profile = useSelector(selectProfile);
  return (
    <Screen>
      <Header title={t('settings.title')} leading={<BackButton />} />
      <ScrollContent>
        <RowGroup>
          <Row
            leading={<Avatar userId={profile.id} name={profile.displayName} />}
            title={profile.displayName}
            subtitle={profile.email}
          />
        </RowGroup>
        <RowGroup>
          <SignOutRow />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
