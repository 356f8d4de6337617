import {useRoute} from '@react-navigation/native';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '../../components/ui/Button.jsx';
import {useSession} from '../../context/session.js';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible.js';
import {t} from '../../locales/i18n.js';
import {markChatRead} from '../../services/unreadMessages.js';
import {selectUnreadCount} from '../../store/messages.js';
import {spacing} from '../../theme.js';
import ChatRowList from './ChatRowList.jsx';
import EmptyChat from './EmptyChat.jsx';
import MessageComposer from './MessageComposer.jsx';
import OlderMessagesStatus from './OlderMessagesStatus.jsx';
import ScrollButtons from './ScrollButtons.jsx';
import {useChatRows} from './useChatRows.js';
import {useChatScroll} from './useChatScroll.js';
import {useMessagePages} from './useMessagePages.js';
import {useUnreadRange} from './useUnreadRange.js';

/** The route optionally takes `messageId`, a cached message at which the chat opens. */
export default function CircleChatTab({circleId}) {
  const messageId = useRoute().params?.messageId;
  const session = useSession();
  const isVisible = useIsScreenVisible();
  const unreadCount = useSelector(state => selectUnreadCount(state, circleId));
  const unreadRange = useUnreadRange(circleId, isVisible);
  const {messages, startMs, endMs, olderStatus, showOlder, showNewer, showLatest, retryLoading} =
    useMessagePages(circleId, messageId);
  const hasNewer = endMs < Infinity;
  const rows = useChatRows({circleId, messages, startMs, endMs, unreadRange});
  const scroll = useChatScroll({rows, unreadRange, olderStatus, hasNewer, showLatest});
  const isReading = isVisible && scroll.isAtLatest;

  useEffect(() => {
    if (isReading && unreadCount > 0) {
      markChatRead(session, circleId);
    }
  }, [circleId, isReading, messages, session, unreadCount]);

  return (
    <>
      {rows.length === 0 && olderStatus === 'none' ? (
        <EmptyChat circleId={circleId} />
      ) : (
        <View style={styles.conversation}>
          <ChatRowList
            circleId={circleId}
            data={rows}
            highlightedId={messageId}
            ListHeaderComponent={
              hasNewer ? (
                <Button
                  isCompact
                  variant="plain"
                  label={t('chat.showNewer')}
                  style={styles.newerButton}
                  onPress={showNewer}
                />
              ) : null
            }
            ListFooterComponent={
              <OlderMessagesStatus
                status={olderStatus}
                onShowOlder={showOlder}
                onRetry={retryLoading}
              />
            }
            onEndReached={showOlder}
            {...scroll.listProps}
          />
          <ScrollButtons scroll={scroll} unreadCount={unreadCount} />
        </View>
      )}
      <MessageComposer circleId={circleId} onSend={scroll.scrollToLatest} />
    </>
  );
}

const styles = StyleSheet.create({
  conversation: {flex: 1},
  newerButton: {alignSelf: 'center', marginVertical: spacing.sm},
});
