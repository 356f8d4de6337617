import BookOpenIcon from 'react-native-heroicons/outline/esm/BookOpenIcon.js';
import DocumentTextIcon from 'react-native-heroicons/outline/esm/DocumentTextIcon.js';
import LightBulbIcon from 'react-native-heroicons/outline/esm/LightBulbIcon.js';
import {NOTE_TYPES} from '../../domain/notes.js';
import {t} from '../../locales/i18n.js';

export const NOTE_ICONS = {diary: BookOpenIcon, idea: LightBulbIcon, note: DocumentTextIcon};

/** Returns the options of a menu that chooses a note's type. */
export function buildNoteTypeOptions({selectedType, onSelect}) {
  return NOTE_TYPES.map(type => ({
    icon: NOTE_ICONS[type],
    label: t(`journal.types.${type}`),
    subtitle: t(`journal.typeHints.${type}`),
    isSelected: selectedType && type === selectedType,
    onPress: () => onSelect(type),
  }));
}
