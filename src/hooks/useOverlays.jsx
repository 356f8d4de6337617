import {useContext, useEffect, useMemo, useState} from 'react';
import ConfirmationDialog from '../components/ui/ConfirmationDialog.jsx';
import MenuSheet from '../components/ui/MenuSheet.jsx';
import {OverlayHostContext} from '../context/overlay.js';

/** Returns functions that open sheets and dialogs. Whatever is still open closes when the caller unmounts. */
export function useOverlays() {
  const addOverlay = useContext(OverlayHostContext);
  const [closeFunctions] = useState(() => new Set());

  useEffect(() => () => closeFunctions.forEach(close => close()), [closeFunctions]);

  return useMemo(() => {
    /**
     * Shows the element that `renderContent(close)` returns. It is rendered once, so it holds its own state. Resolves to
     * the value passed to `close`, or to undefined if the user dismisses it.
     */
    function showOverlay(renderContent) {
      return new Promise(resolve => {
        const close = addOverlay(renderContent, result => {
          closeFunctions.delete(close);
          resolve(result);
        });
        closeFunctions.add(close);
      });
    }

    /** Resolves to true if the user confirms. */
    async function askConfirmation(dialogProps) {
      return (
        (await showOverlay(close => <ConfirmationDialog {...dialogProps} onAnswer={close} />)) ===
        true
      );
    }

    /** Calls `onPress` of the option that the user picks. Falsy options are left out. */
    async function showMenu({options, ...sheetProps}) {
      const option = await showOverlay(close => (
        <MenuSheet {...sheetProps} options={options.filter(Boolean)} onSelect={close} />
      ));
      await option?.onPress();
    }

    return {showOverlay, askConfirmation, showMenu};
  }, [addOverlay, closeFunctions]);
}
