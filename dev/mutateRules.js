// Removes each condition of firestore.rules in turn, and lists those whose removal fails no test in test/rules.
// Usage, while `npm run backend` runs: node dev/mutateRules.js [LINE_NUMBER...]
import {execFile} from 'node:child_process';
import {mkdirSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import {promisify} from 'node:util';

const TEST_DIRECTORY = 'test/rules';
const OUTPUT_DIRECTORY = 'build/mutants';
const WORKER_COUNT = Math.max(1, availableParallelism() - 1);
const JEST_ARGUMENTS = [
  'node_modules/jest/bin/jest.js',
  '--reporters=./dev/firstFailureReporter.js',
  '--runInBand',
  '--runTestsByPath',
];

/** Captures a line's prefix, its condition and its terminator. */
const CONDITION_PATTERN = /^( +(?:return|allow [a-z, ]+: if|&&|\|\||\?|:|'\w+':) )(.+?)([;,]?)$/;
/** Captures the name of a top-level function or collection. */
const SCOPE_PATTERN =
  /^ {4}(?:function (?<functionName>\w+)|match (?:\/\{\w+=\*\*\})?\/(?<collection>\w+))/;
/** Matches a failure that the rules caused, as opposed to a timeout or a compilation error. */
const RULES_FAILURE_PATTERN = /Expected request to fail|for '\w+' @ L\d+/;

const lines = readFileSync('firestore.rules', 'utf8').split('\n');
const testPaths = readdirSync(TEST_DIRECTORY)
  .filter(fileName => fileName.endsWith('.test.js'))
  .map(fileName => `${TEST_DIRECTORY}/${fileName}`);

/** Returns the constants that remove the condition at `lineIndex`. An `allow` statement is itself an alternative. */
function listReplacements(lineIndex) {
  const [line, nextLine] = lines.slice(lineIndex, lineIndex + 2).map(text => text.trim());
  if (line.startsWith('||') || nextLine.startsWith('||')) {
    return ['false'];
  }
  return line.startsWith('allow') ? ['true', 'false'] : ['true'];
}

function listMutants() {
  return lines.flatMap((line, lineIndex) =>
    CONDITION_PATTERN.test(line)
      ? listReplacements(lineIndex).map(replacement => ({lineIndex, replacement}))
      : [],
  );
}

/** Returns the collections whose rules evaluate the line at `lineIndex`. */
function listAffectedCollections(lineIndex) {
  const scopeLine = lines.slice(0, lineIndex).findLast(line => SCOPE_PATTERN.test(line));
  const {functionName, collection} = scopeLine.match(SCOPE_PATTERN).groups;
  if (collection) {
    return [collection];
  }
  return lines.flatMap((line, index) =>
    line.includes(`${functionName}(`) && !SCOPE_PATTERN.test(line)
      ? listAffectedCollections(index)
      : [],
  );
}

function listRelevantTestPaths(lineIndex) {
  const collections = listAffectedCollections(lineIndex);
  return testPaths.filter(path => {
    const source = readFileSync(path, 'utf8');
    return collections.some(collection => source.includes(`describe('${collection}'`));
  });
}

function runTests(paths, rulesPath) {
  return promisify(execFile)(process.execPath, [...JEST_ARGUMENTS, ...paths], {
    env: {...process.env, ALCOVE_RULES_PATH: rulesPath},
  });
}

async function isMutantKilled({lineIndex, replacement}, rulesPath) {
  const mutatedLine = lines[lineIndex].replace(CONDITION_PATTERN, `$1${replacement}$3`);
  writeFileSync(rulesPath, lines.with(lineIndex, mutatedLine).join('\n'));
  try {
    await runTests(listRelevantTestPaths(lineIndex), rulesPath);
    return false;
  } catch (error) {
    if (!RULES_FAILURE_PATTERN.test(error.stdout)) {
      throw new Error(`the tests of line ${lineIndex + 1} failed without a rules decision`, {
        cause: error,
      });
    }
    return true;
  }
}

/** Tests mutants from `queue` until it is empty. Returns how many survived. */
async function runWorker(queue, workerIndex) {
  let survivorCount = 0;
  while (queue.length > 0) {
    const mutant = queue.shift();
    const {lineIndex, replacement} = mutant;
    const isKilled = await isMutantKilled(mutant, `${OUTPUT_DIRECTORY}/mutant${workerIndex}.rules`);
    survivorCount += isKilled ? 0 : 1;
    console.log(
      `${isKilled ? 'killed  ' : 'SURVIVED'} ${lineIndex + 1}: ${lines[lineIndex].trim()} -> ${replacement}`,
    );
  }
  return survivorCount;
}

const lineNumbers = process.argv.slice(2).map(Number);
const mutants = listMutants().filter(
  ({lineIndex}) => lineNumbers.length === 0 || lineNumbers.includes(lineIndex + 1),
);

// A test that fails on the unchanged rules would kill every mutant.
await runTests(
  [...new Set(mutants.flatMap(({lineIndex}) => listRelevantTestPaths(lineIndex)))],
  'firestore.rules',
);

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
const mutantQueue = [...mutants];
const survivorCounts = await Promise.all(
  Array.from({length: WORKER_COUNT}, (_, index) => runWorker(mutantQueue, index)),
);
const totalSurvivorCount = survivorCounts.reduce((sum, count) => sum + count);
console.log(`${mutants.length} mutants, ${totalSurvivorCount} survived`);
process.exitCode = totalSurvivorCount === 0 ? 0 : 1;
