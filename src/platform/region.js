import {getCountry, getTimeZone, uses24HourClock} from 'react-native-localize';
import {getCountrySettings} from './countrySettings.js';

export const region = {
  getSettings() {
    return {
      ...getCountrySettings(getCountry()),
      timeZone: getTimeZone(),
      uses24HourClock: uses24HourClock(),
    };
  },
};
