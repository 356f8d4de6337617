export const MAX_DECIMAL_PLACES = 6;

const SCALE = 10 ** MAX_DECIMAL_PLACES;

// Each captures the sign, the integer part and the fraction. Two-digit groups are for Indian grouping.
const PATTERNS_BY_DECIMAL_SEPARATOR = {
  '.': /^([+-]?)(\d*|[1-9]\d{0,2}(?:[, ']\d{2,3})*[, ']\d{3})(?:\.(\d*))?$/,
  ',': /^([+-]?)(\d*|[1-9]\d{0,2}(?:[. ']\d{3})+)(?:,(\d*))?$/,
};

/** Adds as scaled integers, so that 0.1 + 0.7 is 0.8. */
export function addDecimals(first, second) {
  return (Math.round(first * SCALE) + Math.round(second * SCALE)) / SCALE;
}

export function exceedsDecimalPlaces(value) {
  return Math.round(value * SCALE) / SCALE !== value;
}

/** Converts the digits and signs of other keyboards to ASCII. */
function normalizeNumberText(text) {
  return text
    .normalize('NFKC')
    .trim()
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit => digit.charCodeAt(0) % 16)
    .replace(/\u066b/g, '.')
    .replace(/[−–]/g, '-')
    .replace(/’/g, "'");
}

function parseWithSeparator(text, decimalSeparator) {
  const [, sign, integerPart, fraction = ''] =
    PATTERNS_BY_DECIMAL_SEPARATOR[decimalSeparator].exec(text) ?? [];
  if (!integerPart && !fraction) {
    return null;
  }
  // Adding 0 turns -0 into 0.
  return Number(`${sign}${integerPart.replace(/\D/g, '')}.${fraction}`) + 0;
}

/**
 * Returns the numbers that `text` can mean: none if it is invalid, and two if it is ambiguous. A point and a comma
 * both work as the decimal separator. The region's own `decimalSeparator` is never ambiguous, so where that is a point,
 * "1.500" is 1.5 and "1,500" is 1500 or 1.5.
 */
export function parseNumberCandidates(text, decimalSeparator) {
  const normalizedText = normalizeNumberText(text);
  const regionalValue = parseWithSeparator(normalizedText, decimalSeparator);
  if (regionalValue !== null && normalizedText.includes(decimalSeparator)) {
    return [regionalValue];
  }
  const otherValue = parseWithSeparator(normalizedText, decimalSeparator === '.' ? ',' : '.');
  return [...new Set([regionalValue, otherValue])].filter(value => value !== null);
}
