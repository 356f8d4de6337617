import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useFormik} from 'formik';
import {useRef} from 'react';
import {t} from '../locales/i18n.js';
import {useOverlays} from './useOverlays.jsx';

/** A Formik form whose `onSubmit` receives values cast by `schema`. An error that it throws becomes `form.status`. */
export function useForm({schema, initialValues, onSubmit}) {
  return useFormik({
    initialValues,
    validationSchema: schema,
    async onSubmit(values, helpers) {
      helpers.setStatus(undefined);
      try {
        await onSubmit(schema.cast(values), helpers);
      } catch (error) {
        helpers.setStatus(error);
      }
    },
  });
}

/** A form whose synchronous `onSubmit` saves and leaves the screen. It saves once, and asks before discarding edits. */
export function useEditorForm({onSubmit, ...formOptions}) {
  const navigation = useNavigation();
  const {askConfirmation} = useOverlays();
  const isSavedRef = useRef(false);

  const form = useForm({
    ...formOptions,
    onSubmit(values, helpers) {
      if (isSavedRef.current) {
        return;
      }
      isSavedRef.current = true;
      try {
        onSubmit(values, helpers);
      } catch (error) {
        isSavedRef.current = false;
        throw error;
      }
    },
  });

  usePreventRemove(form.dirty, async ({data}) => {
    const canLeave =
      isSavedRef.current ||
      (await askConfirmation({
        title: t('form.discardTitle'),
        message: t('form.discardMessage'),
        confirmLabel: t('form.discard'),
        cancelLabel: t('form.keepEditing'),
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return form;
}
