import FaceSmileIcon from 'react-native-heroicons/outline/esm/FaceSmileIcon.js';
import {useSelector} from 'react-redux';
import {object} from 'yup';
import {nameSchema} from '../../../functions/shared/fieldSchemas.js';
import FormScreen from '../../components/form/FormScreen.jsx';
import IntroBlock from '../../components/ui/IntroBlock.jsx';
import {useSession} from '../../context/session.js';
import {useEditorForm} from '../../hooks/useForm.js';
import {t} from '../../locales/i18n.js';
import {updateProfile} from '../../services/profile.js';
import {selectProfile} from '../../store/users.js';
import NameField from '../auth/NameField.jsx';

const nameFormSchema = object({displayName: nameSchema});

export default function NameFormScreen({navigation}) {
  const session = useSession();
  const {displayName} = useSelector(selectProfile);
  const form = useEditorForm({
    schema: nameFormSchema,
    initialValues: {displayName},
    onSubmit(values) {
      updateProfile(session, values);
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={t('settings.nameTitle')} submitLabel={t('common.save')}>
      <IntroBlock icon={FaceSmileIcon} color="violet" message={t('settings.nameMessage')} />
      <NameField onSubmitEditing={form.submitForm} />
    </FormScreen>
  );
}
