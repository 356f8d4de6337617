import {FormikProvider} from 'formik';
import {object} from 'yup';
import {signInCodeSchema} from '../../../functions/shared/accounts.js';
import {SIGN_IN_CODE_LENGTH} from '../../../functions/shared/limits.js';
import FieldError from '../../components/form/FieldError.jsx';
import SubmitError from '../../components/form/SubmitError.jsx';
import Button from '../../components/ui/Button.jsx';
import Text from '../../components/ui/Text.jsx';
import {useForm} from '../../hooks/useForm.js';
import {t} from '../../locales/i18n.js';
import {getErrorReason} from '../../utils/errors.js';
import CodeField from './CodeField.jsx';
import ResendCodeButton from './ResendCodeButton.jsx';

const codeFormSchema = object({code: signInCodeSchema});

/** Takes the code that was just sent to `email`, and submits it when the last digit is entered. */
export default function CodeForm({email, submitLabel = t('common.continue'), onSubmit}) {
  const form = useForm({
    schema: codeFormSchema,
    initialValues: {code: ''},
    onSubmit: ({code}) => onSubmit(code),
  });

  async function handleChange(code) {
    if (code === form.values.code || form.isSubmitting) {
      return;
    }
    form.setStatus(undefined);
    await form.setFieldValue('code', code, false);
    if (code.length === SIGN_IN_CODE_LENGTH) {
      await form.submitForm();
    }
  }

  return (
    <FormikProvider value={form}>
      <Text>
        {t('auth.codeSentTo')} <Text variant="bodyStrong">{email}</Text>. {t('auth.codeValidity')}
      </Text>
      <CodeField
        value={form.values.code}
        isInvalid={Boolean(form.status) && getErrorReason(form.status).startsWith('code-')}
        onChange={handleChange}
      />
      <FieldError name="code" />
      <SubmitError />
      <Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submitForm} />
      <ResendCodeButton email={email} onSent={() => form.resetForm()} />
    </FormikProvider>
  );
}
