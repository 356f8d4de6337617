import memoize from 'lodash/memoize.js';
import {useRegion} from '../../context/clock.jsx';
import {MAX_DECIMAL_PLACES} from '../../domain/decimals.js';

export const getNumberFormatter = memoize(locale => {
  const formatter = new Intl.NumberFormat(locale, {maximumFractionDigits: MAX_DECIMAL_PLACES});
  const decimalSeparator = formatter.format(0.5).includes(',') ? ',' : '.';
  return {
    decimalSeparator,
    // On Hermes each Intl call goes to the operating system, so results are cached.
    formatNumber: memoize(value => formatter.format(value)),
    /** Formats `value`, which can be null, for a text input. It has no grouping, so it is never ambiguous. */
    formatInputText: value => String(value ?? '').replace('.', decimalSeparator),
  };
});

export function useNumberFormatter() {
  return getNumberFormatter(useRegion().locale);
}
