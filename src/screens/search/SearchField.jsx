import {useRef} from 'react';
import {View} from 'react-native';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/esm/MagnifyingGlassIcon.js';
import XCircleSolidIcon from 'react-native-heroicons/solid/esm/XCircleIcon.js';
import Icon from '../../components/ui/Icon.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import Input from '../../components/ui/Input.jsx';
import {createThemedStyles} from '../../context/appearance.jsx';
import {t} from '../../locales/i18n.js';
import {radii, spacing} from '../../theme.js';

const MAX_QUERY_LENGTH = 200;

export default function SearchField({value, placeholder, onChange}) {
  const styles = useStyles();
  const inputRef = useRef(null);

  function handleClear() {
    onChange('');
    inputRef.current.focus();
  }

  return (
    <View style={styles.field}>
      <Icon icon={MagnifyingGlassIcon} size={20} color="textMuted" />
      <Input
        ref={inputRef}
        label={t('search.fieldLabel')}
        value={value}
        placeholder={placeholder}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        onChangeText={onChange}
      />
      {value !== '' && (
        <IconButton
          icon={XCircleSolidIcon}
          label={t('search.clear')}
          color="textMuted"
          background="transparent"
          onPress={handleClear}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  input: {flex: 1, marginLeft: spacing.sm},
}));
