import {createEmitter} from './emitter.js';

export function createConnectivity() {
  const emitter = createEmitter();
  let isConnected = true;
  return {
    subscribe(listener) {
      listener(isConnected);
      return emitter.subscribe(listener);
    },

    setConnected(value) {
      isConnected = value;
      emitter.emit(value);
    },
  };
}

export function createAppState() {
  const emitter = createEmitter();
  let state = 'active';
  return {
    getState: () => state,
    subscribe: emitter.subscribe,

    setState(value) {
      state = value;
      emitter.emit(value);
    },
  };
}

export function createRegion({locale, timeZone}) {
  let settings = {locale, timeZone, uses24HourClock: true, weekStartsOn: 1};
  return {
    getSettings: () => ({...settings}),

    /** As on a phone, no event announces the change. */
    setSettings(changes) {
      settings = {...settings, ...changes};
    },
  };
}

export function createDeviceInfo() {
  return {getDetails: () => ({systemName: 'iOS', model: 'iPhone', appVersion: '1.0.0'})};
}
