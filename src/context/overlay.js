import {createContext} from 'react';

/** The `addOverlay` function of the nearest `OverlayHost`. Screens use it through `useOverlays`. */
export const OverlayHostContext = createContext(null);

/** Inside an overlay: `{close, progress}`, where `progress` is the animated value of its entrance, from 0 to 1. */
export const OverlayContext = createContext(null);
