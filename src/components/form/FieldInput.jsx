import {useField} from 'formik';
import Input from '../ui/Input.jsx';

/** An `Input` bound to the Formik field `name`. */
export default function FieldInput({name, ...inputProps}) {
  const [field, , {setValue}] = useField(name);
  return <Input value={field.value ?? ''} onChangeText={text => setValue(text)} {...inputProps} />;
}
