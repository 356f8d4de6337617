import UnavailableScreen from '../../components/UnavailableScreen.jsx';
import {t} from '../../locales/i18n.js';

export default function MissingTrackerScreen() {
  return (
    <UnavailableScreen
      headerTitle={t('trackers.title')}
      message={t('trackers.delete.unavailable')}
    />
  );
}
