import {View} from 'react-native';
import PhotoIcon from 'react-native-heroicons/outline/esm/PhotoIcon.js';
import PaperAirplaneSolidIcon from 'react-native-heroicons/solid/esm/PaperAirplaneIcon.js';
import {MAX_MESSAGE_LENGTH} from '../../../functions/shared/limits.js';
import ErrorMessage from '../../components/ui/ErrorMessage.jsx';
import FooterContainer from '../../components/ui/FooterContainer.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import Input from '../../components/ui/Input.jsx';
import {createThemedStyles} from '../../context/appearance.jsx';
import {useSession} from '../../context/session.js';
import {useAddImages} from '../../hooks/useAddImages.js';
import {useBottomInset} from '../../hooks/useBottomInset.js';
import {useTextDraft} from '../../hooks/useTextDraft.js';
import {t} from '../../locales/i18n.js';
import {sendMessage} from '../../services/messages.js';
import {MIN_TOUCH_SIZE, spacing} from '../../theme.js';

const FIELD_HEIGHT = MIN_TOUCH_SIZE + 2;
const MAX_INPUT_HEIGHT = 128;

export default function MessageComposer({circleId, onSend}) {
  const styles = useStyles();
  const session = useSession();
  const addImages = useAddImages({onPick: onSend});
  const paddingBottom = useBottomInset() + spacing.sm;
  const [draft, setDraft] = useTextDraft(
    `chatDraft/${circleId}`,
    t('chat.pasteRefused', {max: MAX_MESSAGE_LENGTH}),
  );
  const text = draft?.trim() ?? '';
  const isTooLong = text.length > MAX_MESSAGE_LENGTH;

  function handleSend() {
    sendMessage(session, circleId, text);
    setDraft(null);
    onSend();
  }

  return (
    <FooterContainer style={[styles.composer, {paddingBottom}]}>
      <ErrorMessage
        message={isTooLong ? t('validation.tooLong', {max: MAX_MESSAGE_LENGTH}) : null}
        style={styles.error}
      />
      <View style={styles.controls}>
        <View style={[styles.field, isTooLong && styles.invalidField]}>
          <Input
            multiline
            label={t('chat.message')}
            placeholder={t('chat.message')}
            value={draft ?? ''}
            style={styles.input}
            onChangeText={nextDraft => setDraft(nextDraft || null)}
          />
          <IconButton
            icon={PhotoIcon}
            label={t('chat.addPhoto')}
            color="textMuted"
            background="transparent"
            onPress={() => addImages({circleId})}
          />
        </View>
        <IconButton
          icon={PaperAirplaneSolidIcon}
          label={t('chat.send')}
          color="onPrimary"
          background="primary"
          disabled={text === '' || isTooLong}
          style={styles.sendButton}
          onPress={handleSend}
        />
      </View>
    </FooterContainer>
  );
}

const useStyles = createThemedStyles(colors => ({
  composer: {gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.sm},
  error: {paddingHorizontal: spacing.sm},
  controls: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingLeft: spacing.lg,
    borderRadius: FIELD_HEIGHT / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  invalidField: {borderColor: colors.danger},
  input: {flex: 1, maxHeight: MAX_INPUT_HEIGHT, paddingTop: 11, paddingBottom: 11},
  sendButton: {width: FIELD_HEIGHT, height: FIELD_HEIGHT},
}));
