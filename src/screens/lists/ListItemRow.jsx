import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Avatar from '../../components/ui/Avatar.jsx';
import Divider from '../../components/ui/Divider.jsx';
import {useSession} from '../../context/session.js';
import {useMemberNames} from '../../hooks/useMemberNames.js';
import {t} from '../../locales/i18n.js';
import {setListItemDone} from '../../services/listItems.js';
import {radii, spacing} from '../../theme.js';
import CheckableRow from './CheckableRow.jsx';
import SwipeToDelete from './gestures/SwipeToDelete.jsx';
import {useRemoveItems} from './useRemoveItems.js';

function AssigneeAvatar({circleId, userId}) {
  const name = useMemberNames(circleId).getName(userId);
  return (
    <View role="img" aria-label={t('lists.assignedTo', {name})}>
      <Avatar userId={userId} name={name} size={30} />
    </View>
  );
}

/** One row of a card. `isFirst` and `isLast` round the card's corners. */
function ListItemRow({list, item, isFirst, isLast, isReadOnly, onOpen}) {
  const session = useSession();
  const removeItems = useRemoveItems(list);
  const hasAssignee = Boolean(list.circleId && item.assigneeId) && !isReadOnly;

  return (
    <SwipeToDelete
      isEnabled={!isReadOnly}
      style={[isFirst && styles.first, isLast && styles.last]}
      onDelete={() => removeItems([item])}>
      <View style={styles.content}>
        {!isFirst && <Divider />}
        <CheckableRow
          item={item}
          circleId={list.circleId}
          disabled={isReadOnly}
          trailing={
            hasAssignee && <AssigneeAvatar circleId={list.circleId} userId={item.assigneeId} />
          }
          onToggle={() => setListItemDone(session, list, item, !item.done)}
          onPress={() => onOpen(item)}
        />
      </View>
    </SwipeToDelete>
  );
}

export default memo(ListItemRow);

const styles = StyleSheet.create({
  first: {borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  last: {borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card},
  content: {paddingHorizontal: spacing.lg},
});
