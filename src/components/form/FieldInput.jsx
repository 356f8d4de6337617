import {useField} from 'formik';
import {createContext, useContext, useRef} from 'react';
import Input from '../ui/Input.jsx';

export const ScrollToInputContext = createContext(null);

/** An `Input` bound to the Formik field `name`. */
export default function FieldInput({name, onFocus, ...inputProps}) {
  const [field, , {setValue}] = useField(name);
  const scrollToInput = useContext(ScrollToInputContext);
  const inputRef = useRef(null);

  function scrollIntoView() {
    if (inputProps.multiline) {
      scrollToInput?.(inputRef.current);
    }
  }

  function handleFocus() {
    scrollIntoView();
    onFocus?.();
  }

  return (
    <Input
      ref={inputRef}
      value={field.value ?? ''}
      onChangeText={text => setValue(text)}
      onFocus={handleFocus}
      onLayout={scrollIntoView}
      {...inputProps}
    />
  );
}
