import {addTeardown} from './teardown.js';

const TIMER_APIS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'requestIdleCallback',
  'cancelIdleCallback',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

/** Makes `Date` run on from `instant` until the end of the test. Timers stay real, because the emulators are. */
export function startClockAt(instant) {
  jest.useFakeTimers({now: Date.parse(instant), advanceTimers: true, doNotFake: TIMER_APIS});
  addTeardown(() => jest.useRealTimers());
}
