import KeyIcon from 'react-native-heroicons/outline/esm/KeyIcon.js';
import {object, string} from 'yup';
import {formatInviteCode, parseInviteCode} from '../../../functions/shared/invites.js';
import FormScreen from '../../components/form/FormScreen.jsx';
import TextField from '../../components/form/TextField.jsx';
import Card from '../../components/ui/Card.jsx';
import IntroBlock from '../../components/ui/IntroBlock.jsx';
import {useSession} from '../../context/session.js';
import {useForm} from '../../hooks/useForm.js';
import {t} from '../../locales/i18n.js';
import {redeemInvite} from '../../services/invites.js';
import {getErrorReason} from '../../utils/errors.js';

const REFUSAL_HINT_KEYS = {
  'invite-invalid': 'invites.invalidHint',
  'circle-full': 'invites.fullHint',
};

const joinSchema = object({
  code: string().test(
    'code',
    'validation.inviteCodeInvalid',
    (text = '') => parseInviteCode(text) !== null,
  ),
});

/** The route's `code` is set when an invite link opened the screen. */
export default function JoinCircleScreen({navigation, route}) {
  const session = useSession();
  const linkCode = route.params?.code;

  const form = useForm({
    schema: joinSchema,
    initialValues: {code: linkCode ? formatInviteCode(linkCode) : ''},
    async onSubmit({code}) {
      const circleId = await redeemInvite(session, parseInviteCode(code));
      if (navigation.isFocused()) {
        navigation.replace('CircleDetail', {circleId});
      }
    },
  });
  const introKey = linkCode ? 'invites.linkMessage' : 'invites.joinMessage';
  const refusalHintKey = form.status && REFUSAL_HINT_KEYS[getErrorReason(form.status)];

  return (
    <FormScreen form={form} title={t('invites.joinTitle')} submitLabel={t('invites.joinSubmit')}>
      <IntroBlock icon={KeyIcon} color="teal" message={t(refusalHintKey ?? introKey)} />
      <Card>
        <TextField
          name="code"
          variant="title"
          label={t('invites.code')}
          placeholder={t('invites.codePlaceholder')}
          autoFocus={!linkCode}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
        />
      </Card>
    </FormScreen>
  );
}
