import {useRef, useState} from 'react';
import {View} from 'react-native';
import ArrowUpIcon from 'react-native-heroicons/outline/esm/ArrowUpIcon.js';
import CalendarIcon from 'react-native-heroicons/outline/esm/CalendarIcon.js';
import PlusIcon from 'react-native-heroicons/outline/esm/PlusIcon.js';
import UserPlusIcon from 'react-native-heroicons/outline/esm/UserPlusIcon.js';
import {MAX_LIST_ITEM_LENGTH} from '../../../functions/shared/limits.js';
import Chip from '../../components/ui/Chip.jsx';
import ChipRow from '../../components/ui/ChipRow.jsx';
import ErrorMessage from '../../components/ui/ErrorMessage.jsx';
import Footer from '../../components/ui/Footer.jsx';
import Icon from '../../components/ui/Icon.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import Input from '../../components/ui/Input.jsx';
import {showUndoToast} from '../../components/ui/toasts.js';
import {createThemedStyles} from '../../context/appearance.jsx';
import {useDateFormatter} from '../../context/clock.jsx';
import {useSession} from '../../context/session.js';
import {findItemsError, hasLineBreak, parseItemLines} from '../../domain/listInput.js';
import {useTextDraft} from '../../hooks/useTextDraft.js';
import {t} from '../../locales/i18n.js';
import {formatValidationMessage} from '../../locales/phrases.js';
import {addListItems} from '../../services/listItems.js';
import {radii, spacing} from '../../theme.js';
import {useTaskPickers} from './useTaskPickers.jsx';

/** Adds items to `list` and keeps the keyboard open. The input is multiline, so that a paste keeps its line breaks. */
export default function ItemComposer({list, onAdd}) {
  const styles = useStyles();
  const session = useSession();
  const inputRef = useRef(null);
  const {formatRelativeDate} = useDateFormatter();
  const [draft, setDraft] = useTextDraft(
    `newItemDraft/${list.id}`,
    t('lists.pasteRefused', {max: MAX_LIST_ITEM_LENGTH}),
  );
  const [taskFields, setTaskFields] = useState({});
  const {assigneeLabel, pickAssignee, pickDueDate} = useTaskPickers({
    task: taskFields,
    circleId: list.circleId,
    onChange: fields => setTaskFields(current => ({...current, ...fields})),
  });
  const text = draft ?? '';
  const draftItems = parseItemLines(text);
  const error = findItemsError(draftItems);
  const canSubmit = draftItems.length > 0 && !error;

  function addItems(items) {
    onAdd();
    const undo = addListItems(
      session,
      list.id,
      items.map(item => ({...item, ...taskFields})),
    );
    setDraft(null);
    setTaskFields({});
    if (items.length > 1) {
      showUndoToast(t('lists.added', {count: items.length}), undo);
    }
  }

  function handleChangeText(nextText) {
    // A draft that already has line breaks is a refused paste that the user is correcting.
    const pastedItems = hasLineBreak(text) ? [] : parseItemLines(nextText);
    if (pastedItems.length > 1 && !findItemsError(pastedItems)) {
      addItems(pastedItems);
    } else {
      setDraft(nextText);
    }
  }

  function handleSubmit() {
    if (canSubmit) {
      addItems(draftItems);
    }
  }

  function renderPickerButton(icon, label, pickValue) {
    return (
      <IconButton
        icon={icon}
        label={label}
        color="textMuted"
        background="fill"
        onPress={() => pickValue().then(() => inputRef.current?.focus())}
      />
    );
  }

  return (
    <Footer>
      <ErrorMessage message={error && formatValidationMessage(error)} />
      {Boolean(taskFields.assigneeId || taskFields.dueAt) && (
        <ChipRow>
          {taskFields.assigneeId && <Chip icon={UserPlusIcon} label={assigneeLabel} />}
          {taskFields.dueAt && (
            <Chip icon={CalendarIcon} label={formatRelativeDate(taskFields.dueAt)} />
          )}
        </ChipRow>
      )}
      <View style={styles.frame}>
        {text === '' && <Icon icon={PlusIcon} size={20} color="textMuted" />}
        <Input
          ref={inputRef}
          multiline
          label={t(`lists.addPlaceholder.${list.type}`)}
          placeholder={t(`lists.addPlaceholder.${list.type}`)}
          value={text}
          returnKeyType="done"
          submitBehavior="submit"
          style={[styles.input, text === '' && styles.emptyInput]}
          onChangeText={handleChangeText}
          onSubmitEditing={handleSubmit}
        />
        {list.type === 'tasks' &&
          Boolean(list.circleId) &&
          renderPickerButton(UserPlusIcon, t('lists.assign'), pickAssignee)}
        {list.type === 'tasks' && renderPickerButton(CalendarIcon, t('lists.dueDate'), pickDueDate)}
        {text !== '' && (
          <IconButton
            icon={ArrowUpIcon}
            label={t('lists.add')}
            color="onPrimary"
            background="primary"
            disabled={!canSubmit}
            style={styles.addButton}
            onPress={handleSubmit}
          />
        )}
      </View>
    </Footer>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: 3,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  input: {flex: 1, minHeight: 50, maxHeight: 120, paddingTop: 14, paddingBottom: 14},
  emptyInput: {marginLeft: spacing.sm},
  addButton: {borderRadius: radii.control - 3},
}));
