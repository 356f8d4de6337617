import {getWeekStartByRegion} from 'weekstart';

/** Returns the settings that follow from an ISO 3166 `country` code. The app's language is English. */
export function getCountrySettings(country) {
  return {locale: `en-${country}`, weekStartsOn: getWeekStartByRegion(country)};
}
