// Builds the release bundles, compiles them to Hermes bytecode, and checks their size and that they contain no
// development code.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {relative} from 'node:path';

const MAX_BYTECODE_BYTES = 5_500_000;
const HERMESC_DIRECTORIES = {linux: 'linux64-bin', darwin: 'osx-bin'};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

function listDevelopmentSources(sourceMapPath) {
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources
    .map(source => relative('.', source))
    .filter(source => /^(dev|test|bench)\//.test(source));
}

function buildBundle(platform) {
  const outputDirectory = `build/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  const bytecodePath = `${outputDirectory}/index.hbc`;
  mkdirSync(outputDirectory, {recursive: true});

  execFileSync(
    'node_modules/.bin/react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--reset-cache',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${outputDirectory}`,
    ],
    {stdio: ['ignore', 'ignore', 'inherit']},
  );
  const developmentSources = listDevelopmentSources(`${bundlePath}.map`);
  if (developmentSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${developmentSources.join(', ')}`);
  }

  // These are the flags that the Gradle plugin uses for a release build.
  execFileSync(
    HERMESC_PATH,
    ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );
  const byteCount = statSync(bytecodePath).size;
  console.log(`${bytecodePath}: ${(byteCount / 1e6).toFixed(2)} MB`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(`${bytecodePath} has ${byteCount} bytes, more than ${MAX_BYTECODE_BYTES}`);
  }
}

buildBundle('ios');
buildBundle('android');
