import uniqueId from 'lodash/uniqueId.js';
import {useCallback, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {OverlayHostContext} from '../../context/overlay.js';
import {useReducedMotion} from '../../hooks/useReducedMotion.js';
import OverlayLayer from './OverlayLayer.jsx';
import ToastHost from './ToastHost.jsx';

/** Draws sheets, dialogs and toasts above `children`. A native modal would also draw above the app lock. */
export default function OverlayHost({children}) {
  const isMotionReduced = useReducedMotion();
  const [overlays, setOverlays] = useState([]);

  const addOverlay = useCallback((renderContent, onResult) => {
    const id = uniqueId();
    function closeOverlay(result) {
      setOverlays(current =>
        current.map(overlay => (overlay.id === id ? {...overlay, isOpen: false} : overlay)),
      );
      onResult(result);
    }
    const removeOverlay = () =>
      setOverlays(current => current.filter(overlay => overlay.id !== id));

    Keyboard.dismiss();
    setOverlays(current => [
      ...current,
      {id, isOpen: true, content: renderContent(closeOverlay), closeOverlay, removeOverlay},
    ]);
    return closeOverlay;
  }, []);

  const topmostOverlay = overlays.findLast(overlay => overlay.isOpen);

  return (
    <OverlayHostContext value={addOverlay}>
      <View aria-hidden={Boolean(topmostOverlay)} collapsable={false} style={styles.content}>
        {children}
      </View>
      {overlays.map(overlay => (
        <OverlayLayer
          key={overlay.id}
          isOpen={overlay.isOpen}
          isTopmost={overlay === topmostOverlay}
          isMotionReduced={isMotionReduced}
          onClose={overlay.closeOverlay}
          onExited={overlay.removeOverlay}>
          {overlay.content}
        </OverlayLayer>
      ))}
      <ToastHost isAtTop={Boolean(topmostOverlay)} />
    </OverlayHostContext>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
});
