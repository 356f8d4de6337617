import {getCountrySettings} from '../../../src/platform/countrySettings.js';
import {createStandIns} from '../index.js';
import {chooseDocument, chooseImages, resizeImageBytes, saveAsDownload} from './files.js';

function copyToClipboard({text}) {
  // A browser can refuse clipboard access, which a phone never does, so the app is not told.
  navigator.clipboard.writeText(text).catch(error => console.warn(error));
}

function getBrowserRegionSettings({locale = navigator.language, timeZone}) {
  const clockOptions = new Intl.DateTimeFormat(locale, {
    hour: 'numeric',
    timeZone,
  }).resolvedOptions();
  return {
    ...getCountrySettings(new Intl.Locale(locale).maximize().region),
    timeZone: clockOptions.timeZone,
    uses24HourClock: !clockOptions.hour12,
  };
}

/** Returns the stand-ins of `createStandIns`, connected to the browser's files, network, visibility and region. */
export function createBrowserStandIns({storage, locale, timeZone}) {
  const standIns = createStandIns({
    storage,
    hooks: {
      chooseImages,
      chooseDocument,
      resizeImageBytes,
      onCopyText: copyToClipboard,
      onShareText: copyToClipboard,
      onShareFile: saveAsDownload,
    },
  });
  const {appState, connectivity, region} = standIns;

  region.setSettings(getBrowserRegionSettings({locale, timeZone}));
  connectivity.setConnected(navigator.onLine);
  window.addEventListener('online', () => connectivity.setConnected(true));
  window.addEventListener('offline', () => connectivity.setConnected(false));
  document.addEventListener('visibilitychange', () =>
    appState.setState(document.hidden ? 'background' : 'active'),
  );
  return standIns;
}
