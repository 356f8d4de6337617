import UserIcon from 'react-native-heroicons/outline/esm/UserIcon.js';
import TextField from '../../components/form/TextField.jsx';
import Card from '../../components/ui/Card.jsx';
import {t} from '../../locales/i18n.js';

export default function NameField({onSubmitEditing}) {
  return (
    <Card>
      <TextField
        autoFocus
        name="displayName"
        label={t('auth.name')}
        icon={UserIcon}
        autoComplete="given-name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={onSubmitEditing}
      />
    </Card>
  );
}
