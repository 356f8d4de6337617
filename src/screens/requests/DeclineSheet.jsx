import {FormikProvider} from 'formik';
import {object} from 'yup';
import {createOptionalTextSchema} from '../../../functions/shared/fieldSchemas.js';
import {MAX_DECLINE_REASON_LENGTH} from '../../../functions/shared/limits.js';
import {isRescheduling} from '../../../functions/shared/requests.js';
import TextField from '../../components/form/TextField.jsx';
import Button from '../../components/ui/Button.jsx';
import Sheet from '../../components/ui/Sheet.jsx';
import {useForm} from '../../hooks/useForm.js';
import {t} from '../../locales/i18n.js';

const declineSchema = object({reason: createOptionalTextSchema(MAX_DECLINE_REASON_LENGTH)});

export default function DeclineSheet({request, onSubmit}) {
  const form = useForm({schema: declineSchema, initialValues: {reason: ''}, onSubmit});
  return (
    <FormikProvider value={form}>
      <Sheet
        title={t(
          isRescheduling(request) ? 'requests.reschedule.declineTitle' : 'requests.declineTitle',
        )}
        subtitle={isRescheduling(request) ? t('requests.reschedule.declineHint') : request.title}
        footer={
          <Button variant="danger" label={t('requests.decline')} onPress={form.submitForm} />
        }>
        <TextField
          multiline
          name="reason"
          label={t('requests.declineReason')}
          placeholder={t('requests.declineReasonPlaceholder')}
        />
      </Sheet>
    </FormikProvider>
  );
}
