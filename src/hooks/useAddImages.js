import CameraIcon from 'react-native-heroicons/outline/esm/CameraIcon.js';
import PhotoIcon from 'react-native-heroicons/outline/esm/PhotoIcon.js';
import {showErrorToast} from '../components/ui/toasts.js';
import {usePlatform} from '../context/platform.js';
import {useSession} from '../context/session.js';
import {t} from '../locales/i18n.js';
import {formatError} from '../locales/phrases.js';
import {queuePickedImages} from '../services/uploads.js';
import {useOverlays} from './useOverlays.jsx';

const MAX_IMAGES_PER_PICK = 50;

/**
 * Returns `addImages(destination)`, which lets the user pick images and queues them for `{albumId}` or `{circleId}`.
 * `onPick` is called unless the user picks none.
 */
export function useAddImages({onPick} = {}) {
  const session = useSession();
  const platform = usePlatform();
  const {askConfirmation, showMenu} = useOverlays();

  async function explainDenial(source) {
    const isConfirmed = await askConfirmation({
      title: t(`uploads.${source}.deniedTitle`),
      message: t(`uploads.${source}.deniedMessage`),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) {
      await platform.links.openSettings();
    }
  }

  async function queueImages({images, failedCount}, destination) {
    const errors = await queuePickedImages(session, platform, images, destination);
    const causes = [
      ...errors.map(formatError),
      ...Array(failedCount).fill(t('uploads.library.unavailable')),
    ];
    if (causes.length > 0) {
      showErrorToast([t('uploads.refused', {count: causes.length}), ...new Set(causes)].join(' '));
    }
  }

  async function addFromSource(source, destination) {
    const result =
      source === 'camera'
        ? await platform.imagePicker.takePhoto()
        : await platform.imagePicker.pickImages({limit: MAX_IMAGES_PER_PICK});
    if (result.status === 'success') {
      onPick?.();
      await queueImages(result, destination);
    } else if (result.status === 'denied') {
      await explainDenial(source);
    } else if (result.status === 'unavailable') {
      showErrorToast(t(`uploads.${source}.unavailable`));
    }
  }

  return function addImages(destination) {
    const createOption = (source, icon) => ({
      icon,
      label: t(`uploads.${source}.label`),
      onPress: () => addFromSource(source, destination),
    });
    return showMenu({
      title: t('uploads.sourceTitle'),
      subtitle: t('uploads.sourceHint'),
      options: [createOption('library', PhotoIcon), createOption('camera', CameraIcon)],
    }).catch(error => showErrorToast(formatError(error)));
  };
}
