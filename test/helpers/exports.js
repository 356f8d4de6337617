import {strFromU8, unzipSync} from 'fflate';
import {openSetting} from './account.js';
import {pressControl, waitFor} from './actions.js';

export async function startExport() {
  await openSetting('Export everything');
  await pressControl('Create export');
}

/** Opens the ZIP that reached the share sheet, and returns its `files` by path with the parsed `data` and `readme`. */
export async function readSharedZip({platform}) {
  await waitFor(() => expect(platform.share.sharedItems).toHaveLength(1));
  const files = unzipSync(platform.share.sharedItems[0].bytes);
  return {
    files,
    data: JSON.parse(strFromU8(files['data.json'])),
    readme: strFromU8(files['README.txt']),
  };
}
