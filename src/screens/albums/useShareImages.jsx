import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {showErrorToast, showToast} from '../../components/ui/toasts.js';
import {usePlatform} from '../../context/platform.js';
import {useSession} from '../../context/session.js';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {t} from '../../locales/i18n.js';
import {formatError} from '../../locales/phrases.js';
import {queueImageCopies} from '../../services/uploads.js';
import {selectHasNoCircles} from '../../store/circles.js';
import ShareDestinationSheet from './ShareDestinationSheet.jsx';

/** Returns `shareImages(collection, records)`, which resolves to whether the user chose a destination. */
export function useShareImages() {
  const session = useSession();
  const platform = usePlatform();
  const navigation = useNavigation();
  const {askConfirmation, showOverlay} = useOverlays();
  const hasNoCircles = useSelector(selectHasNoCircles);

  async function offerNewCircle() {
    const isConfirmed = await askConfirmation({
      title: t('viewer.noCirclesTitle'),
      message: t('viewer.noCirclesMessage'),
      confirmLabel: t('viewer.createCircle'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) {
      navigation.navigate('CircleForm');
    }
  }

  async function queueCopies(copies) {
    const errors = await queueImageCopies(session, platform, copies);
    if (errors.length > 0) {
      showErrorToast(
        `${t('viewer.shareFailed', {count: errors.length})} ${formatError(errors[0])}`,
      );
    }
  }

  return async function shareImages(collection, records) {
    if (hasNoCircles) {
      await offerNewCircle();
      return false;
    }
    const choice = await showOverlay(close => (
      <ShareDestinationSheet records={records} onSelect={close} />
    ));
    if (choice) {
      showToast(t('viewer.sharing', {count: records.length, circleName: choice.circle.name}));
      queueCopies({collection, records, destination: choice.destination});
    }
    return Boolean(choice);
  };
}
