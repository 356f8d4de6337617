import CheckCircleIcon from 'react-native-heroicons/outline/esm/CheckCircleIcon.js';
import SwitchRow from '../../components/ui/SwitchRow.jsx';
import {isBusy} from '../../domain/recurrence.js';
import {t} from '../../locales/i18n.js';

/** Edits `isFree` of `event`, and shows its default while it is unset. */
export default function FreeSwitchRow({event, onChange}) {
  return (
    <SwitchRow
      icon={CheckCircleIcon}
      title={t('events.showAsFree')}
      subtitle={t(isBusy(event) ? 'events.busyHint' : 'events.freeHint')}
      value={!isBusy(event)}
      onValueChange={onChange}
    />
  );
}
