import {MAX_IMAGE_EDGE_PIXELS} from '../../../functions/shared/limits.js';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

/** Resolves `{name, bytes}` for each chosen file, or an empty array on cancel. */
async function chooseFiles({accept, multiple}) {
  const files = await new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept, multiple});
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
  return Promise.all(files.map(async file => ({name: file.name, bytes: await readBlob(file)})));
}

async function readBlob(blob) {
  return new Uint8Array(await blob.arrayBuffer());
}

/** Re-encodes as JPEG without metadata, and never upscales. */
export async function resizeImageBytes(bytes, maxEdgePixels) {
  const bitmap = await createImageBitmap(new Blob([bytes]));
  const scale = Math.min(1, maxEdgePixels / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({type: 'image/jpeg', quality: 0.8});
  return {bytes: await readBlob(blob), width, height};
}

export async function chooseImages({limit}) {
  const files = await chooseFiles({accept: 'image/*', multiple: limit !== 1});
  if (files.length === 0) {
    return {status: 'cancelled'};
  }
  const outcomes = await Promise.allSettled(
    files.map(({bytes}) => resizeImageBytes(bytes, MAX_IMAGE_EDGE_PIXELS)),
  );
  const images = outcomes.filter(({status}) => status === 'fulfilled').map(({value}) => value);
  return images.length === 0
    ? {status: 'unavailable'}
    : {status: 'success', images, failedCount: files.length - images.length};
}

export async function chooseDocument({mimeTypes}) {
  const [file] = await chooseFiles({accept: mimeTypes.join(','), multiple: false});
  return file ? {status: 'success', ...file} : {status: 'cancelled'};
}

export function saveAsDownload({path, mimeType, bytes}) {
  const href = URL.createObjectURL(new Blob([bytes], {type: mimeType}));
  Object.assign(document.createElement('a'), {href, download: path.split('/').at(-1)}).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_URL_LIFETIME_MS);
}
