import FaceSmileIcon from 'react-native-heroicons/outline/esm/FaceSmileIcon.js';
import {object} from 'yup';
import {dateSchema, nameSchema} from '../../../functions/shared/fieldSchemas.js';
import FormScreen from '../../components/form/FormScreen.jsx';
import IntroBlock from '../../components/ui/IntroBlock.jsx';
import {useRegion} from '../../context/clock.jsx';
import {usePlatform} from '../../context/platform.js';
import {useSession} from '../../context/session.js';
import {useSignOutReason, useSignUpDraft} from '../../context/signUpDraft.jsx';
import {useForm} from '../../hooks/useForm.js';
import {t} from '../../locales/i18n.js';
import {createProfile} from '../../services/profile.js';
import {signOutUser} from '../../services/sessionLifecycle.js';
import {getErrorReason} from '../../utils/errors.js';
import BirthDateField from './BirthDateField.jsx';
import NameField from './NameField.jsx';
import SwitchAccountButton from './SwitchAccountButton.jsx';

/** Asks a signed-in user without a profile for a name, and for the birth date if the draft lacks it. */
export default function ProfileSetupScreen({onSubmit}) {
  const session = useSession();
  const platform = usePlatform();
  const {timeZone} = useRegion();
  const [draft] = useSignUpDraft();
  const [, setSignOutReason] = useSignOutReason();

  const form = useForm({
    // The server checks the age here, because it must also delete a minor's Auth user.
    schema: object({displayName: nameSchema, birthDate: dateSchema}),
    initialValues: {displayName: draft.displayName ?? '', birthDate: draft.birthDate ?? ''},
    async onSubmit(values) {
      onSubmit();
      try {
        await createProfile(session, {...values, timeZone});
      } catch (error) {
        if (getErrorReason(error) !== 'underage') {
          throw error;
        }
        setSignOutReason('underage');
        await signOutUser(session, platform);
      }
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('auth.nameTitle')}
      leading={null}
      submitLabel={t('auth.finish')}>
      <IntroBlock icon={FaceSmileIcon} color="violet" message={t('auth.nameMessage')} />
      <NameField onSubmitEditing={form.submitForm} />
      {!draft.birthDate && <BirthDateField />}
      <SwitchAccountButton />
    </FormScreen>
  );
}
