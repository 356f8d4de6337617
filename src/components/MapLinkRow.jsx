import ArrowTopRightOnSquareIcon from 'react-native-heroicons/outline/esm/ArrowTopRightOnSquareIcon.js';
import MapPinIcon from 'react-native-heroicons/outline/esm/MapPinIcon.js';
import {usePlatform} from '../context/platform.js';
import {t} from '../locales/i18n.js';
import Icon from './ui/Icon.jsx';
import Row from './ui/Row.jsx';
import {showErrorToast} from './ui/toasts.js';

/** A row that opens `location`, a `{place, lat, lng}`, in the maps app. */
export default function MapLinkRow({location: {place, lat, lng}}) {
  const {links} = usePlatform();
  return (
    <Row
      icon={MapPinIcon}
      title={place ?? t('form.currentLocation')}
      subtitle={t('common.openInMaps')}
      trailing={<Icon icon={ArrowTopRightOnSquareIcon} size={18} color="textMuted" />}
      onPress={() =>
        links.openMap({place, lat, lng}).catch(() => showErrorToast(t('common.noMapsApp')))
      }
    />
  );
}

export function hasLocation({place, lat}) {
  return Boolean(place) || typeof lat === 'number';
}
