import {createEmitter} from './emitter.js';
import {createResultQueue} from './resultQueue.js';

export function createLinks() {
  const emitter = createEmitter();
  const {setNextResult, takeResult} = createResultQueue();
  let initialUrl = null;

  const links = {
    getInitialUrl: async () => initialUrl,
    subscribe: emitter.subscribe,

    async openUrl(url) {
      links.openedUrls.push(url);
      return takeResult() ?? {status: 'success'};
    },

    async openMap(destination) {
      links.openedMaps.push(destination);
      return takeResult() ?? {status: 'success'};
    },

    async openSettings() {
      links.settingsOpenCount += 1;
    },

    // Test controls and records.
    openedUrls: [],
    openedMaps: [],
    settingsOpenCount: 0,
    setNextResult,
    receiveUrl: emitter.emit,

    setInitialUrl(url) {
      initialUrl = url;
    },
  };
  return links;
}
