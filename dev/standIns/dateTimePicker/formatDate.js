const formatterCache = new Map();

export function formatDate(date, options) {
  const cacheKey = JSON.stringify(options);
  if (!formatterCache.has(cacheKey)) {
    formatterCache.set(cacheKey, new Intl.DateTimeFormat('en-GB', {...options, timeZone: 'UTC'}));
  }
  return formatterCache.get(cacheKey).format(Date.parse(date));
}
