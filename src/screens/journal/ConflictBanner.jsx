import DocumentDuplicateIcon from 'react-native-heroicons/outline/esm/DocumentDuplicateIcon.js';
import Banner from '../../components/ui/Banner.jsx';
import {t} from '../../locales/i18n.js';

/** Explains a note that sync created from the losing text of two concurrent edits. */
export default function ConflictBanner({editor: {note, setFields}}) {
  if (!note.conflictOfId) {
    return null;
  }
  return (
    <Banner
      icon={DocumentDuplicateIcon}
      color="amber"
      message={t('journal.conflictMessage')}
      actionLabel={t('journal.keepConflictCopy')}
      onAction={() => setFields({conflictOfId: null})}
    />
  );
}
