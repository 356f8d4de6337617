import 'react-native-gesture-handler/jestSetup.js';
import * as matchers from '@testing-library/react-native/matchers.js';
import {configure} from '@testing-library/react-native/pure.js';

expect.extend(matchers);
// These tests wait for real emulators.
configure({asyncUtilTimeout: 30_000});
// Listeners and timers update the app at any moment, outside `act`.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;
