import {SectionList, StyleSheet, View} from 'react-native';
import BellIcon from 'react-native-heroicons/outline/esm/BellIcon.js';
import SignalSlashIcon from 'react-native-heroicons/outline/esm/SignalSlashIcon.js';
import {useSelector} from 'react-redux';
import SyncIndicator from '../../components/SyncIndicator.jsx';
import BackButton from '../../components/ui/BackButton.jsx';
import Banner from '../../components/ui/Banner.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import Header from '../../components/ui/Header.jsx';
import Screen from '../../components/ui/Screen.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import Skeleton from '../../components/ui/Skeleton.jsx';
import {useBottomInset} from '../../hooks/useBottomInset.js';
import {useServerAction} from '../../hooks/useServerAction.js';
import {t} from '../../locales/i18n.js';
import {loadOlderNotifications} from '../../services/notifications.js';
import {selectHasOlderRecords, selectIsLoading} from '../../store/syncStatus.js';
import {spacing} from '../../theme.js';
import DueRemindersSection from '../reminders/DueRemindersSection.jsx';
import {useDueAlarms} from '../reminders/useDueAlarms.js';
import NotificationRow from './NotificationRow.jsx';
import PermissionBanner from './PermissionBanner.jsx';
import {useNotificationRedirect} from './useNotificationPresses.js';
import {useNotificationSections} from './useNotificationSections.js';

function renderSectionHeader({section}) {
  return <SectionHeader title={t(`notifications.${section.key}`)} />;
}

function renderNotification({item, index, section}) {
  return (
    <NotificationRow
      notification={item}
      isUnread={section.key === 'unread'}
      isFirst={index === 0}
      isLast={index === section.data.length - 1}
    />
  );
}

/** With the route parameter `notificationId`, the screen gives way to that notification's target once it has synced. */
export default function NotificationsScreen({route}) {
  const sections = useNotificationSections();
  const hasDueAlarms = useDueAlarms().length > 0;
  const isLoading = useSelector(state => selectIsLoading(state, 'notifications'));
  const hasOlderPage = useSelector(state =>
    selectHasOlderRecords(state, 'notifications', 'userId', state.userId),
  );
  const olderPage = useServerAction(loadOlderNotifications, {onError: undefined});
  const paddingBottom = useBottomInset() + spacing.lg;
  useNotificationRedirect(route.params?.notificationId);

  function renderFooter() {
    if (isLoading || olderPage.isPending) {
      return <Skeleton cardCount={isLoading ? 4 : 1} />;
    }
    if (olderPage.isError) {
      return (
        <Banner
          icon={SignalSlashIcon}
          message={t('notifications.olderFailed')}
          actionLabel={t('common.retry')}
          onAction={() => olderPage.mutate()}
        />
      );
    }
    if (sections.length === 0 && !hasDueAlarms) {
      return (
        <EmptyState
          icon={BellIcon}
          color="blue"
          title={t('notifications.emptyTitle')}
          message={t('notifications.emptyMessage')}
        />
      );
    }
    return null;
  }

  function handleEndReached() {
    if (hasOlderPage && !olderPage.isPending && !olderPage.isError) {
      olderPage.mutate();
    }
  }

  const header = (
    <>
      <PermissionBanner style={styles.banner} />
      {hasDueAlarms && (
        <View style={styles.reminders}>
          <DueRemindersSection />
        </View>
      )}
    </>
  );

  return (
    <Screen>
      <Header
        title={t('notifications.title')}
        subtitle={t('notifications.subtitle')}
        leading={<BackButton />}
      />
      <SyncIndicator />
      <SectionList
        sections={sections}
        renderItem={renderNotification}
        renderSectionHeader={renderSectionHeader}
        stickySectionHeadersEnabled={false}
        windowSize={7}
        ListHeaderComponent={header}
        ListFooterComponent={renderFooter()}
        ListFooterComponentStyle={styles.footer}
        contentContainerStyle={[styles.content, {paddingBottom}]}
        onEndReachedThreshold={0.5}
        onEndReached={handleEndReached}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.lg},
  banner: {marginBottom: spacing.md},
  reminders: {gap: spacing.md, marginBottom: spacing.md},
  footer: {flexGrow: 1},
});
