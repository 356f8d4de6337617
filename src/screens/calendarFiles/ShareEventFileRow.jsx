import ArrowUpOnSquareIcon from 'react-native-heroicons/outline/esm/ArrowUpOnSquareIcon.js';
import Row from '../../components/ui/Row.jsx';
import {usePlatform} from '../../context/platform.js';
import {isRepeating} from '../../domain/series.js';
import {useServerAction} from '../../hooks/useServerAction.js';
import {t} from '../../locales/i18n.js';
import {shareEventFile} from '../../services/calendarExport.js';

export default function ShareEventFileRow({event}) {
  const platform = usePlatform();
  const {mutate: shareEvent, isPending} = useServerAction(() => shareEventFile(platform, event));
  return (
    <Row
      icon={ArrowUpOnSquareIcon}
      title={t('calendarFiles.shareEvent')}
      subtitle={t(
        isRepeating(event) ? 'calendarFiles.shareSeriesHint' : 'calendarFiles.shareEventHint',
      )}
      trailing={null}
      disabled={isPending}
      onPress={() => shareEvent()}
    />
  );
}
