import Bars3BottomLeftIcon from 'react-native-heroicons/outline/esm/Bars3BottomLeftIcon.js';
import {t} from '../../locales/i18n.js';
import InputRow from './InputRow.jsx';

export default function NoteRow() {
  return (
    <InputRow
      multiline
      name="note"
      icon={Bars3BottomLeftIcon}
      label={t('form.note')}
      placeholder={t('form.notePlaceholder')}
    />
  );
}
