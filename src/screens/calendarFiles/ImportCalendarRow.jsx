import ArrowDownOnSquareIcon from 'react-native-heroicons/outline/esm/ArrowDownOnSquareIcon.js';
import Row from '../../components/ui/Row.jsx';
import {t} from '../../locales/i18n.js';

export default function ImportCalendarRow({onPress}) {
  return (
    <Row
      icon={ArrowDownOnSquareIcon}
      title={t('calendarFiles.importTitle')}
      subtitle={t('calendarFiles.importHint')}
      onPress={onPress}
    />
  );
}
