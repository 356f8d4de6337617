import NameFormScreen from './NameFormScreen.jsx';
import PrivacyGuideScreen from './PrivacyGuideScreen.jsx';
import SettingsScreen from './SettingsScreen.jsx';

export default {
  Settings: SettingsScreen,
  NameForm: NameFormScreen,
  PrivacyGuide: PrivacyGuideScreen,
};
