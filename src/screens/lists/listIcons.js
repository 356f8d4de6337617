import BriefcaseIcon from 'react-native-heroicons/outline/esm/BriefcaseIcon.js';
import ClipboardDocumentCheckIcon from 'react-native-heroicons/outline/esm/ClipboardDocumentCheckIcon.js';
import ListBulletIcon from 'react-native-heroicons/outline/esm/ListBulletIcon.js';

export const LIST_ICONS = {
  checklist: ListBulletIcon,
  packing: BriefcaseIcon,
  tasks: ClipboardDocumentCheckIcon,
};
