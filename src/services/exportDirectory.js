/** Holds every file that is written for the share sheet. `eraseExports` removes it. */
export function getExportDirectory({cacheDirectory}) {
  return `${cacheDirectory}/exports`;
}
