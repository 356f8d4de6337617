import FaceSmileIcon from 'react-native-heroicons/outline/esm/FaceSmileIcon.js';
import UserIcon from 'react-native-heroicons/outline/esm/UserIcon.js';
import {object} from 'yup';
import {nameSchema} from '../../../functions/shared/fieldSchemas.js';
import FormScreen from '../../components/form/FormScreen.jsx';
import TextField from '../../components/form/TextField.jsx';
import Card from '../../components/ui/Card.jsx';
import IntroBlock from '../../components/ui/IntroBlock.jsx';
import {useRegion} from '../../context/clock.jsx';
import {useSession} from '../../context/session.js';
import {useSignUpDraft} from '../../context/signUpDraft.jsx';
import {useForm} from '../../hooks/useForm.js';
import {t} from '../../locales/i18n.js';
import {createProfile} from '../../services/profile.js';
import BirthDateField, {createBirthDateSchema} from './BirthDateField.jsx';
import SwitchAccountButton from './SwitchAccountButton.jsx';

/** Asks a signed-in user without a profile for a name, and for the birth date if the draft lacks it. */
export default function ProfileSetupScreen() {
  const session = useSession();
  const {timeZone, today} = useRegion();
  const [draft] = useSignUpDraft();

  const form = useForm({
    schema: object({displayName: nameSchema, birthDate: createBirthDateSchema(today)}),
    initialValues: {displayName: draft.displayName ?? '', birthDate: draft.birthDate ?? ''},
    onSubmit: values => createProfile(session, {...values, timeZone}),
  });

  return (
    <FormScreen
      form={form}
      title={t('auth.nameTitle')}
      leading={null}
      submitLabel={t('auth.finish')}>
      <IntroBlock icon={FaceSmileIcon} color="violet" message={t('auth.nameMessage')} />
      <Card>
        <TextField
          autoFocus
          name="displayName"
          label={t('auth.name')}
          icon={UserIcon}
          autoComplete="given-name"
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={form.submitForm}
        />
      </Card>
      {!draft.birthDate && <BirthDateField />}
      <SwitchAccountButton />
    </FormScreen>
  );
}
