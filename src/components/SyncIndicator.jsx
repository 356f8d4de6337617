import {StyleSheet} from 'react-native';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/esm/ExclamationTriangleIcon.js';
import SignalSlashIcon from 'react-native-heroicons/outline/esm/SignalSlashIcon.js';
import {useSelector} from 'react-redux';
import {t} from '../locales/i18n.js';
import {selectIsOffline, selectIsStorageFailing, selectUnsentCount} from '../store/syncStatus.js';
import {spacing} from '../theme.js';
import Banner from './ui/Banner.jsx';
import Chip from './ui/Chip.jsx';

/** Sits below a tab's header, and appears only while the phone is offline or cannot save. */
export default function SyncIndicator() {
  const isOffline = useSelector(selectIsOffline);
  const isStorageFailing = useSelector(selectIsStorageFailing);
  const unsentCount = useSelector(selectUnsentCount);

  if (isStorageFailing) {
    return (
      <Banner
        icon={ExclamationTriangleIcon}
        color="danger"
        message={t('sync.storageFailing')}
        style={styles.banner}
      />
    );
  }
  if (!isOffline) {
    return null;
  }
  const label = unsentCount > 0 ? t('sync.offlineUnsent', {count: unsentCount}) : t('sync.offline');
  return <Chip icon={SignalSlashIcon} label={label} style={styles.chip} />;
}

const styles = StyleSheet.create({
  banner: {marginTop: spacing.sm, marginHorizontal: spacing.lg},
  chip: {flexShrink: 0, alignSelf: 'center', marginTop: spacing.sm, marginBottom: spacing.xs},
});
