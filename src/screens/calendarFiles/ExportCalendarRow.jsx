import ArrowUpOnSquareIcon from 'react-native-heroicons/outline/esm/ArrowUpOnSquareIcon.js';
import Row from '../../components/ui/Row.jsx';
import {usePlatform} from '../../context/platform.js';
import {useServerAction} from '../../hooks/useServerAction.js';
import {t} from '../../locales/i18n.js';
import {shareCalendarFile} from '../../services/calendarExport.js';

export default function ExportCalendarRow() {
  const platform = usePlatform();
  const {mutate: shareCalendar, isPending} = useServerAction(session =>
    shareCalendarFile(session, platform),
  );
  return (
    <Row
      icon={ArrowUpOnSquareIcon}
      title={t('calendarFiles.exportTitle')}
      subtitle={t(isPending ? 'calendarFiles.exporting' : 'calendarFiles.exportHint')}
      trailing={null}
      disabled={isPending}
      onPress={() => shareCalendar()}
    />
  );
}
