// Builds the release bundles as the store builds do, and fails when one contains a file from outside the app.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const FORBIDDEN_SOURCE_PATTERN = /^(dev|test|e2e|server)\/|^src\/.*\.test\.tsx?$/;
const HERMESC_PATHS = { darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe' };
const hermescPath = path.resolve('node_modules/hermes-compiler/hermesc', HERMESC_PATHS[process.platform]);

function buildBundle(platform, bundlePath) {
  const options = ['--platform', platform, '--dev', 'false', '--minify', 'false', '--entry-file', 'index.js'];
  const outputs = ['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`];
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'bundle', ...options, ...outputs], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkSources(platform, sourceMapPath) {
  const sources = JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources.map(source =>
    path.relative('.', source).replaceAll(path.sep, '/'),
  );
  // Without this, a change in the format of the paths would let every file pass.
  if (!sources.includes('src/App.tsx')) throw new Error(`The ${platform} source map does not list src/App.tsx.`);
  const forbiddenSources = sources.filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}.`);
  return sources.length;
}

/** Returns the size of the bytecode. hermesc also rejects syntax and regular expressions that Hermes lacks. */
function compileBundle(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(hermescPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath], { stdio: 'inherit' });
  return statSync(bytecodePath).size;
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'punnet-bundles-'));
try {
  // NativeWind's builds share one cache directory, so the platforms run one after the other.
  for (const platform of ['ios', 'android']) {
    const bundlePath = path.join(outputDirectory, `${platform}.js`);
    buildBundle(platform, bundlePath);
    const moduleCount = checkSources(platform, `${bundlePath}.map`);
    const megabytes = (compileBundle(bundlePath) / 1e6).toFixed(1);
    console.log(`${platform}: ${moduleCount} modules, ${megabytes} MB of bytecode, nothing from dev/ or test/`);
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
