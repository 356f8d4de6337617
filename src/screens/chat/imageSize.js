import clamp from 'lodash/clamp.js';

export const IMAGE_WIDTH = 216;

const MIN_IMAGE_HEIGHT = 120;
const MAX_IMAGE_HEIGHT = 280;

/** Returns the size of an image in a bubble. A very wide or tall image is cropped. */
export function getBubbleImageSize({width, height}) {
  const aspectRatio = width && height ? width / height : 1;
  return {
    width: IMAGE_WIDTH,
    height: clamp(Math.round(IMAGE_WIDTH / aspectRatio), MIN_IMAGE_HEIGHT, MAX_IMAGE_HEIGHT),
  };
}
