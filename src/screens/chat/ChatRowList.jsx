import {useCallback} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {spacing} from '../../theme.js';
import ChatRequestCard from './ChatRequestCard.jsx';
import DaySeparator from './DaySeparator.jsx';
import MessageRow from './MessageRow.jsx';
import UnreadDivider from './UnreadDivider.jsx';
import UploadRow from './UploadRow.jsx';
import {useMessageMenu} from './useMessageMenu.js';

/** The rows of `buildChatRows`, with the newest at the bottom. It takes FlatList's props. */
export default function ChatRowList({circleId, highlightedId, ...listProps}) {
  const showMessageMenu = useMessageMenu(circleId);

  const renderRow = useCallback(
    ({item: row}) => {
      switch (row.type) {
        case 'message':
          return (
            <MessageRow
              message={row.record}
              isFirstInGroup={row.isFirstInGroup}
              isLastInGroup={row.isLastInGroup}
              isHighlighted={row.id === highlightedId}
              onShowMenu={showMessageMenu}
            />
          );
        case 'upload':
          return <UploadRow upload={row.record} />;
        case 'request':
          return <ChatRequestCard request={row.record} />;
        case 'day':
          return <DaySeparator date={row.date} />;
        case 'unreadDivider':
          return <UnreadDivider />;
        default:
          throw new Error(`unknown chat row type: "${row.type}"`);
      }
    },
    [highlightedId, showMessageMenu],
  );

  return (
    <FlatList
      inverted
      testID="chat-rows"
      renderItem={renderRow}
      initialNumToRender={14}
      windowSize={5}
      onEndReachedThreshold={0.5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.lg},
});
