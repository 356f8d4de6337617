import CakeIcon from 'react-native-heroicons/outline/esm/CakeIcon.js';
import {object} from 'yup';
import FormScreen from '../../components/form/FormScreen.jsx';
import BackButton from '../../components/ui/BackButton.jsx';
import IntroBlock from '../../components/ui/IntroBlock.jsx';
import {useRegion} from '../../context/clock.jsx';
import {usePlatform} from '../../context/platform.js';
import {useSignUpDraft} from '../../context/signUpDraft.jsx';
import {useForm} from '../../hooks/useForm.js';
import {t} from '../../locales/i18n.js';
import {signInWithCode} from '../../services/signIn.js';
import BirthDateField, {createBirthDateSchema} from './BirthDateField.jsx';

/** The route's `{email, code}` are set when a user signed in with an address that has no account. */
export default function BirthDateScreen({navigation, route}) {
  const platform = usePlatform();
  const {timeZone, today} = useRegion();
  const [, setDraft] = useSignUpDraft();
  const credentials = route.params;

  const form = useForm({
    schema: object({birthDate: createBirthDateSchema(today)}),
    initialValues: {birthDate: ''},
    async onSubmit({birthDate}) {
      setDraft({birthDate});
      if (credentials) {
        await signInWithCode(platform, {...credentials, birthDate, timeZone});
      } else {
        navigation.navigate('EmailSignIn');
      }
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('auth.birthDateTitle')}
      leading={<BackButton />}
      submitLabel={t('common.continue')}>
      <IntroBlock
        icon={CakeIcon}
        color="rose"
        message={
          credentials
            ? t('auth.noAccountYet', {email: credentials.email})
            : t('auth.birthDateMessage')
        }
      />
      <BirthDateField />
    </FormScreen>
  );
}
