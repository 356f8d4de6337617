import {useState} from 'react';
import {t} from '../locales/i18n.js';
import Button from './ui/Button.jsx';
import Sheet from './ui/Sheet.jsx';
import VisibilityPicker from './VisibilityPicker.jsx';

/**
 * Passes the chosen circle's ID, or null for private, to `onSubmit`. Nothing is shared until the user saves, so a stray
 * tap on a circle shows nobody the item.
 */
export default function VisibilitySheet({initialCircleId, boundCircleId, subtitle, onSubmit}) {
  const [circleId, setCircleId] = useState(initialCircleId ?? null);
  return (
    <Sheet
      title={t('visibility.title')}
      subtitle={subtitle}
      footer={<Button label={t('common.save')} onPress={() => onSubmit(circleId)} />}>
      <VisibilityPicker
        circleId={circleId}
        boundCircleId={boundCircleId}
        hasTitle={false}
        background="fill"
        onChange={setCircleId}
      />
    </Sheet>
  );
}
