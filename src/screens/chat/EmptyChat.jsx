import {StyleSheet} from 'react-native';
import ChatBubbleLeftRightIcon from 'react-native-heroicons/outline/esm/ChatBubbleLeftRightIcon.js';
import SignalSlashIcon from 'react-native-heroicons/outline/esm/SignalSlashIcon.js';
import {useSelector} from 'react-redux';
import EmptyState from '../../components/ui/EmptyState.jsx';
import ScrollContent from '../../components/ui/ScrollContent.jsx';
import Skeleton from '../../components/ui/Skeleton.jsx';
import {useRecord} from '../../hooks/useRecord.js';
import {t} from '../../locales/i18n.js';
import {selectIsOffline, selectIsSourceLoaded} from '../../store/syncStatus.js';

/** A chat without rows: it has no messages, or they have not reached this phone yet. */
export default function EmptyChat({circleId}) {
  const circle = useRecord('circles', circleId);
  const isOffline = useSelector(selectIsOffline);
  const isLoaded = useSelector(state =>
    selectIsSourceLoaded(state, 'messages', 'circleId', circleId),
  );

  function renderContent() {
    if (isLoaded || circle.isUnsent) {
      return (
        <EmptyState
          icon={ChatBubbleLeftRightIcon}
          color={circle.color}
          title={t('chat.emptyTitle')}
          message={t('chat.emptyMessage', {name: circle.name})}
        />
      );
    }
    if (isOffline) {
      return (
        <EmptyState
          icon={SignalSlashIcon}
          color={circle.color}
          title={t('chat.offlineTitle')}
          message={t('chat.offlineMessage')}
        />
      );
    }
    return <Skeleton />;
  }

  return <ScrollContent contentContainerStyle={styles.content}>{renderContent()}</ScrollContent>;
}

const styles = StyleSheet.create({
  content: {paddingBottom: 0},
});
