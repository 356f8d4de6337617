import SettingsScreen from './SettingsScreen.jsx';

export default {Settings: SettingsScreen};
