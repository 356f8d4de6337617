import {useFormikContext} from 'formik';
import {formatValidationMessage} from '../../locales/phrases.js';
import ErrorMessage from '../ui/ErrorMessage.jsx';

/** Returns the message for the field `name`, once the user has tried to submit the form. */
export function useFieldErrorMessage(name) {
  const {errors, submitCount} = useFormikContext();
  return submitCount > 0 && errors[name] ? formatValidationMessage(errors[name]) : null;
}

export default function FieldError({name, style}) {
  return <ErrorMessage message={useFieldErrorMessage(name)} style={style} />;
}
