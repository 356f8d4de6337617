import EyeIcon from 'react-native-heroicons/outline/esm/EyeIcon.js';
import {useSelector} from 'react-redux';
import {useRecord} from '../hooks/useRecord.js';
import {t} from '../locales/i18n.js';
import {selectIsOffline} from '../store/syncStatus.js';
import Banner from './ui/Banner.jsx';

/** Warns that `record` was taken out of a circle offline, so the circle can still see it. */
export default function UnsentUnshareBanner({record, style}) {
  const isOffline = useSelector(selectIsOffline);
  const circle = useRecord('circles', record.unsentUnshareCircleId);
  if (!isOffline || !record.unsentUnshareCircleId) {
    return null;
  }
  const circleName = circle?.name ?? t('visibility.formerCircle');
  return (
    <Banner
      icon={EyeIcon}
      color="amber"
      message={t('visibility.stillVisible', {circleName})}
      style={style}
    />
  );
}
