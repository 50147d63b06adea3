import path from 'node:path';
import { findMatches, listFiles, readText } from './files.mjs';

/** AppCompat and react-native-android-widget define these resources. */
const LIBRARY_RESOURCE_PATTERN = /\/(abc_\w+|rn_widget)$/;

function findUndefinedReferences(sourcePaths, referencePattern, isDefined) {
  return sourcePaths.flatMap(sourcePath =>
    findMatches(readText(sourcePath), referencePattern)
      .filter(name => !isDefined(name))
      .map(name => `${sourcePath} refers to the undefined resource ${name}.`),
  );
}

/** Returns names such as `string/app_name`. `values-night` only overrides `values`, so it defines none. */
function listAndroidResourceNames(resourcePath) {
  const { dir, name } = path.parse(resourcePath);
  const directoryName = path.basename(dir);
  if (directoryName !== 'values') return [`${directoryName.split('-')[0]}/${name}`];
  const definitions = readText(resourcePath).matchAll(/<(\w+) name="(\w+)"/g);
  return [...definitions].map(([, type, resourceName]) => `${type}/${resourceName}`);
}

function findAndroidProblems() {
  const names = listFiles('android/app/src/main/res').flatMap(listAndroidResourceNames);
  return findUndefinedReferences(
    listFiles('android/*.xml'),
    /[">]@(\w+\/\w+)/g,
    name => names.includes(name) || LIBRARY_RESOURCE_PATTERN.test(name),
  );
}

/** Xcode does not check these names: a wrong one draws nothing, or falls back to the system font. */
function findIosProblems() {
  const assetPaths = listFiles('ios/Shared/Theme.xcassets/*/Contents.json').map(file => path.dirname(file));
  const names = [...assetPaths, ...listFiles('assets/fonts')].map(file => path.parse(file).name);
  return findUndefinedReferences(
    listFiles('ios/*.swift', 'ios/*.storyboard'),
    /(?:Color\((?:named: )?|Image\((?:decorative: )?|\.custom\(| image=|Color" name=)"([^"]+)"/g,
    name => names.includes(name),
  );
}

export function findResourceProblems() {
  return [...findAndroidProblems(), ...findIosProblems()];
}
