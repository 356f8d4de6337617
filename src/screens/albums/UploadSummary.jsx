import union from 'lodash/union.js';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import CloudArrowUpIcon from 'react-native-heroicons/outline/esm/CloudArrowUpIcon.js';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/esm/ExclamationTriangleIcon.js';
import LockClosedIcon from 'react-native-heroicons/outline/esm/LockClosedIcon.js';
import SignalSlashIcon from 'react-native-heroicons/outline/esm/SignalSlashIcon.js';
import TrashIcon from 'react-native-heroicons/outline/esm/TrashIcon.js';
import {shallowEqual, useSelector} from 'react-redux';
import Banner from '../../components/ui/Banner.jsx';
import Card from '../../components/ui/Card.jsx';
import Icon from '../../components/ui/Icon.jsx';
import ProgressBar from '../../components/ui/ProgressBar.jsx';
import Text from '../../components/ui/Text.jsx';
import {usePlatform} from '../../context/platform.js';
import {useSession} from '../../context/session.js';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {t} from '../../locales/i18n.js';
import {keepUploadsPrivate, removeUploads, retryUploads} from '../../services/uploads.js';
import {selectIsOffline} from '../../store/syncStatus.js';
import {selectHasDestination, selectUploadFraction} from '../../store/uploads.js';
import {spacing} from '../../theme.js';

function ProgressCard({uploads}) {
  const isOffline = useSelector(selectIsOffline);
  const activeUpload = uploads.find(({uploadState}) => uploadState === 'uploading');
  const fraction = useSelector(state => selectUploadFraction(state, activeUpload));
  // A finished upload leaves the queue, and still counts towards the total.
  const [seenIds, setSeenIds] = useState([]);
  const allIds = union(
    seenIds,
    uploads.map(({id}) => id),
  );
  if (allIds.length > seenIds.length) {
    setSeenIds(allIds);
  }
  const doneCount = allIds.length - uploads.length;
  const label = isOffline
    ? t('uploads.waiting', {count: uploads.length})
    : t('uploads.progress', {position: doneCount + 1, count: allIds.length});

  return (
    <Card>
      <View style={styles.line}>
        <Icon icon={isOffline ? SignalSlashIcon : CloudArrowUpIcon} />
        <Text variant="bodyStrong" style={styles.label}>
          {label}
        </Text>
      </View>
      {!isOffline && (
        <ProgressBar label={label} fraction={(doneCount + fraction) / allIds.length} />
      )}
    </Card>
  );
}

function UndeliverableBanner({uploads}) {
  const session = useSession();
  const platform = usePlatform();
  const {showMenu} = useOverlays();
  const count = uploads.length;

  function showOptions() {
    showMenu({
      title: t('uploads.keptAlbumTitle'),
      options: [
        {
          icon: LockClosedIcon,
          label: t('uploads.keepPrivate'),
          onPress: () => keepUploadsPrivate(session, uploads, t('uploads.keptAlbumTitle')),
        },
        {
          icon: TrashIcon,
          label: t('uploads.discard', {count}),
          isDestructive: true,
          onPress: () => removeUploads(session, platform, uploads),
        },
      ],
    });
  }

  return (
    <Banner
      icon={ExclamationTriangleIcon}
      color="amber"
      message={t('uploads.undeliverable', {count})}
      actionLabel={t('uploads.review')}
      onAction={showOptions}
    />
  );
}

/** The state of `uploads` as a whole, above a grid. It renders nothing for an empty list. */
export default function UploadSummary({uploads}) {
  const session = useSession();
  const deliverable = useSelector(
    state => uploads.filter(upload => selectHasDestination(state, upload)),
    shallowEqual,
  );
  if (uploads.length === 0) {
    return null;
  }
  const undeliverable = uploads.filter(upload => !deliverable.includes(upload));
  const failed = deliverable.filter(({uploadState}) => uploadState === 'failed');
  const pending = deliverable.filter(({uploadState}) => uploadState !== 'failed');

  return (
    <View style={styles.summary}>
      {pending.length > 0 && <ProgressCard uploads={pending} />}
      {failed.length > 0 && (
        <Banner
          icon={ExclamationTriangleIcon}
          color="danger"
          message={t('uploads.failed', {count: failed.length})}
          actionLabel={t('common.retry')}
          onAction={() => retryUploads(session, failed)}
        />
      )}
      {undeliverable.length > 0 && <UndeliverableBanner uploads={undeliverable} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.sm, marginBottom: spacing.md},
  line: {flexDirection: 'row', alignItems: 'center', gap: 10},
  label: {flex: 1},
});
