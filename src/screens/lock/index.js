import DisableLockScreen from './DisableLockScreen.jsx';
import PinSetupScreen from './PinSetupScreen.jsx';

export default {PinSetup: PinSetupScreen, DisableLock: DisableLockScreen};
