import {useState} from 'react';
import Button from '../../components/ui/Button.jsx';
import Sheet from '../../components/ui/Sheet.jsx';
import VisibilityPicker from '../../components/VisibilityPicker.jsx';
import {t} from '../../locales/i18n.js';

/** Nothing is shared until the user saves, so a stray tap on a circle shows nobody the note. */
export default function NoteVisibilitySheet({initialCircleId, onSubmit}) {
  const [circleId, setCircleId] = useState(initialCircleId);
  return (
    <Sheet
      title={t('visibility.title')}
      footer={<Button label={t('common.save')} onPress={() => onSubmit(circleId)} />}>
      <VisibilityPicker
        circleId={circleId}
        hasTitle={false}
        background="fill"
        onChange={setCircleId}
      />
    </Sheet>
  );
}
