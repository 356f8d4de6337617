import {getModel, getSystemName, getVersion} from 'react-native-device-info';

export const deviceInfo = {
  getDetails() {
    return {systemName: getSystemName(), model: getModel(), appVersion: getVersion()};
  },
};
