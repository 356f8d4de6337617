import {Platform} from 'react-native';

afterEach(() => {
  Platform.OS = 'ios';
});

/** Sets `Platform.OS` for the current test. The default is 'ios'. */
export function setOperatingSystem(name) {
  Platform.OS = name;
}
