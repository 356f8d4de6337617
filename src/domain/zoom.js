// A zoom is `{scale, x, y}`: the image is scaled about the viewport's centre, then translated by `x` and `y`.
import clamp from 'lodash/clamp.js';

export const NO_ZOOM = {scale: 1, x: 0, y: 0};

const MAX_SCALE = 5;

/** Moves `zoom` by `changeX` and `changeY`, at most until an edge of `image` meets the edge of `viewport`. */
export function panZoom({scale, x, y}, {changeX, changeY}, {image, viewport}) {
  const fitScale = Math.min(viewport.width / image.width, viewport.height / image.height);
  function clampOffset(offset, dimension) {
    const overflow = image[dimension] * fitScale * scale - viewport[dimension];
    return overflow > 0 ? clamp(offset, -overflow / 2, overflow / 2) : 0;
  }
  return {scale, x: clampOffset(x + changeX, 'width'), y: clampOffset(y + changeY, 'height')};
}

/** Multiplies the scale by `scaleChange`, and keeps the point at `focalX` and `focalY` where it is. */
export function scaleZoom(zoom, {scaleChange, focalX, focalY}, layout) {
  const scale = clamp(zoom.scale * scaleChange, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const changeX = (zoom.x + layout.viewport.width / 2 - focalX) * growth;
  const changeY = (zoom.y + layout.viewport.height / 2 - focalY) * growth;
  return panZoom({...zoom, scale}, {changeX, changeY}, layout);
}
