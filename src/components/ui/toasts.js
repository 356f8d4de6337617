import uniqueId from 'lodash/uniqueId.js';
import Toast from 'react-native-toast-message';
import {UNDO_TOAST_MS} from '../../config/undo.js';
import {t} from '../../locales/i18n.js';

const ERROR_TOAST_MS = 6_000;

function presentToast(message, options) {
  Toast.show({text1: message, ...options, props: {...options.props, toastId: uniqueId()}});
}

export function showToast(message) {
  presentToast(message, {type: 'success'});
}

export function showErrorToast(message) {
  presentToast(message, {type: 'error', visibilityTime: ERROR_TOAST_MS});
}

/** Offers Undo. `undo` returns false if it came too late. */
export function showUndoToast(message, undo) {
  function handleUndo() {
    Toast.hide();
    if (undo() === false) {
      showErrorToast(t('common.undoTooLate'));
    }
  }
  presentToast(message, {
    type: 'success',
    visibilityTime: UNDO_TOAST_MS,
    props: {actionLabel: t('common.undo'), onAction: handleUndo},
  });
}
