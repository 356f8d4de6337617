import ArrowRightStartOnRectangleIcon from 'react-native-heroicons/outline/esm/ArrowRightStartOnRectangleIcon.js';
import DevicePhoneMobileIcon from 'react-native-heroicons/outline/esm/DevicePhoneMobileIcon.js';
import EyeSlashIcon from 'react-native-heroicons/outline/esm/EyeSlashIcon.js';
import LockClosedIcon from 'react-native-heroicons/outline/esm/LockClosedIcon.js';
import NoSymbolIcon from 'react-native-heroicons/outline/esm/NoSymbolIcon.js';
import ServerStackIcon from 'react-native-heroicons/outline/esm/ServerStackIcon.js';
import UsersIcon from 'react-native-heroicons/outline/esm/UsersIcon.js';
import BackButton from '../../components/ui/BackButton.jsx';
import Header from '../../components/ui/Header.jsx';
import Screen from '../../components/ui/Screen.jsx';
import ScrollContent from '../../components/ui/ScrollContent.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import {t} from '../../locales/i18n.js';
import FactList from './FactList.jsx';

const AUDIENCE_FACTS = [
  {key: 'private', icon: LockClosedIcon, color: 'private'},
  {key: 'circle', icon: UsersIcon, color: 'teal'},
  {key: 'formerMembers', icon: ArrowRightStartOnRectangleIcon, color: 'amber'},
  {key: 'blockedMembers', icon: NoSymbolIcon, color: 'rose'},
  {key: 'public', icon: EyeSlashIcon, color: 'violet'},
];

const LIMIT_FACTS = [
  {key: 'phone', icon: DevicePhoneMobileIcon, color: 'blue'},
  {key: 'server', icon: ServerStackIcon, color: 'private'},
];

export default function PrivacyGuideScreen() {
  return (
    <Screen>
      <Header title={t('settings.guide.title')} leading={<BackButton />} />
      <ScrollContent>
        <FactList keyPrefix="settings.guide" facts={AUDIENCE_FACTS} />
        <SectionHeader title={t('settings.guide.limits')} />
        <FactList keyPrefix="settings.guide" facts={LIMIT_FACTS} />
      </ScrollContent>
    </Screen>
  );
}
