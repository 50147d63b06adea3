import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { readText, runNodeScript } from './files.mjs';

/** These packages contain a directory for the platform, but are deliberately not linked on it. */
const UNLINKED_PACKAGES = { android: [], ios: ['react-native-share-menu'] };

/** patch-package accepts a patch that is already applied. */
export function findPatchProblems() {
  const args = ['node_modules/patch-package/index.js', '--error-on-fail'];
  const { status, stdout, stderr } = spawnSync(process.execPath, args, { encoding: 'utf8' });
  return status === 0 ? [] : [stdout + stderr];
}

function hasNativeCode(packageName, platform) {
  const directory = `node_modules/${packageName}`;
  if (platform === 'ios') return readdirSync(directory).some(name => name.endsWith('.podspec'));
  return ['build.gradle', 'build.gradle.kts'].some(name => existsSync(`${directory}/android/${name}`));
}

export function findAutolinkingProblems() {
  const { dependencies } = JSON.parse(runNodeScript('node_modules/react-native/cli.js', 'config'));
  const packageNames = Object.keys(JSON.parse(readText('package.json')).dependencies);
  return Object.entries(UNLINKED_PACKAGES).flatMap(([platform, unlinkedNames]) =>
    packageNames
      .filter(name => name !== 'react-native' && !unlinkedNames.includes(name) && hasNativeCode(name, platform))
      .filter(name => !dependencies[name]?.platforms[platform])
      .map(name => `${name} is not linked on ${platform}.`),
  );
}
