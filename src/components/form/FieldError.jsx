import {useFormikContext} from 'formik';
import {createContext, useContext, useEffect, useRef} from 'react';
import {View} from 'react-native';
import {formatValidationMessage} from '../../locales/phrases.js';
import ErrorMessage from '../ui/ErrorMessage.jsx';

export const ScrollToErrorContext = createContext(null);

/** Returns the message for the field `name`, once the user has tried to submit the form. */
export function useFieldErrorMessage(name) {
  const {errors, submitCount} = useFormikContext();
  return submitCount > 0 && errors[name] ? formatValidationMessage(errors[name]) : null;
}

export default function FieldError({name, style}) {
  const message = useFieldErrorMessage(name);
  const {submitCount} = useFormikContext();
  const scrollToError = useContext(ScrollToErrorContext);
  const viewRef = useRef(null);

  useEffect(() => {
    if (message) {
      scrollToError?.(viewRef.current, submitCount);
    }
  }, [message, scrollToError, submitCount]);

  if (!message) {
    return null;
  }
  return (
    <View ref={viewRef} collapsable={false} style={style}>
      <ErrorMessage message={message} />
    </View>
  );
}
