import {useEffect} from 'react';
import {View} from 'react-native';
import TrashIcon from 'react-native-heroicons/outline/esm/TrashIcon.js';
import {useSelector} from 'react-redux';
import {MAX_LIST_ITEM_LENGTH} from '../../../functions/shared/limits.js';
import Button from '../../components/ui/Button.jsx';
import ButtonRow from '../../components/ui/ButtonRow.jsx';
import ErrorMessage from '../../components/ui/ErrorMessage.jsx';
import Input from '../../components/ui/Input.jsx';
import Sheet from '../../components/ui/Sheet.jsx';
import Text from '../../components/ui/Text.jsx';
import {createThemedStyles} from '../../context/appearance.jsx';
import {useSession} from '../../context/session.js';
import {findItemsError} from '../../domain/listInput.js';
import {useMemberNames} from '../../hooks/useMemberNames.js';
import {useRecord} from '../../hooks/useRecord.js';
import {useTextDraft} from '../../hooks/useTextDraft.js';
import {t} from '../../locales/i18n.js';
import {formatValidationMessage} from '../../locales/phrases.js';
import {selectListItem} from '../../store/lists.js';
import {radii} from '../../theme.js';
import MoveItemRow from './MoveItemRow.jsx';
import TaskRows from './TaskRows.jsx';
import {useRemoveItems} from './useRemoveItems.js';

function ItemTextInput({item, draftKey, onSubmit}) {
  const styles = useStyles();
  const [draft, setDraft] = useTextDraft(
    draftKey,
    t('lists.pasteRefused', {max: MAX_LIST_ITEM_LENGTH}),
  );
  const text = draft ?? item.text;
  const error = findItemsError([{text: text.trim()}]);
  return (
    <>
      <Input
        multiline
        variant="bodyStrong"
        label={t('lists.itemText')}
        placeholder={item.text}
        value={text}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        style={styles.input}
        onChangeText={setDraft}
        onSubmitEditing={onSubmit}
      />
      <ErrorMessage message={error && formatValidationMessage(error)} />
    </>
  );
}

function ItemDetails({item, draftKey, onClose}) {
  const session = useSession();
  const list = useRecord('lists', item.listId);
  const {getName} = useMemberNames(list.boundCircleId);
  const removeItems = useRemoveItems(list);
  const isOwn = item.userId === session.userId;

  return (
    <Sheet
      title={t(`lists.itemTitle.${list.type}`)}
      subtitle={isOwn ? null : t('lists.addedBy', {name: getName(item.userId)})}
      footer={
        <ButtonRow>
          <Button
            variant="dangerSecondary"
            icon={TrashIcon}
            label={t('common.delete')}
            onPress={() => removeItems([item])}
          />
          <Button label={t(isOwn ? 'common.save' : 'lists.backToList')} onPress={onClose} />
        </ButtonRow>
      }>
      {isOwn ? (
        <ItemTextInput item={item} draftKey={draftKey} onSubmit={onClose} />
      ) : (
        <Text selectable variant="heading">
          {item.text}
        </Text>
      )}
      <View>
        {list.type === 'tasks' && <TaskRows list={list} task={item} isEditable={isOwn} />}
        <MoveItemRow list={list} item={item} />
      </View>
    </Sheet>
  );
}

/** Shows and edits one item. It closes by itself if the item is deleted or its list becomes unavailable. */
export default function ItemSheet({itemId, draftKey, onClose}) {
  const item = useSelector(state => selectListItem(state, itemId));
  useEffect(() => {
    if (!item) {
      onClose();
    }
  }, [item, onClose]);
  return item && <ItemDetails item={item} draftKey={draftKey} onClose={() => onClose()} />;
}

const useStyles = createThemedStyles(colors => ({
  input: {
    maxHeight: 160,
    paddingHorizontal: 14,
    paddingTop: 14,
    paddingBottom: 14,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
}));
