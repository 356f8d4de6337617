import {readdirSync} from 'node:fs';
import {basename, join} from 'node:path';
import {pathToFileURL} from 'node:url';

/**
 * Returns `{name, run}` for each function that the files of `directory` export, where `name` is `file/function`.
 * `filters` holds file names or full names; an empty list selects everything.
 */
export async function loadExportedFunctions(directory, filters) {
  const functions = [];
  for (const fileName of readdirSync(directory)) {
    const moduleName = basename(fileName, '.js');
    if (filters.length === 0 || filters.some(filter => filter.split('/')[0] === moduleName)) {
      const exports = await import(pathToFileURL(join(directory, fileName)));
      functions.push(
        ...Object.entries(exports).map(([exportName, run]) => ({
          moduleName,
          name: `${moduleName}/${exportName}`,
          run,
        })),
      );
    }
  }
  return functions.filter(
    ({moduleName, name}) =>
      filters.length === 0 || filters.includes(moduleName) || filters.includes(name),
  );
}
