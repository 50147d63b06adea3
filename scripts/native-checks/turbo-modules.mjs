import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findMatches, listFiles, readText, runNodeScript } from './files.mjs';

const { codegenConfig } = JSON.parse(readText('package.json'));
const javaPackageName = codegenConfig.android.javaPackageName;

function generateSpecs(outputDirectory) {
  const schemaPath = path.join(outputDirectory, 'schema.json');
  const combineScript = 'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js';
  runNodeScript(combineScript, schemaPath, codegenConfig.jsSrcsDir);
  for (const platform of ['ios', 'android']) {
    runNodeScript(
      'node_modules/react-native/scripts/generate-specs-cli.js',
      ...['--platform', platform, '--schemaPath', schemaPath, '--outputDir', outputDirectory],
      ...['--libraryName', codegenConfig.name, '--javaPackageName', javaPackageName, '--libraryType', 'modules'],
    );
  }
}

function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ');
}

function findObjectiveCProblems(outputDirectory) {
  const header = readText(path.join(outputDirectory, codegenConfig.name, `${codegenConfig.name}.h`));
  return [...header.matchAll(/@protocol Native(\w+)Spec (.*?)@end/gs)].flatMap(([, moduleName, protocol]) => {
    const [sourcePath] = listFiles(`ios/*/${codegenConfig.ios.modulesProvider[moduleName]}.mm`);
    if (!sourcePath) return [`${moduleName} has no class in codegenConfig.ios.modulesProvider.`];
    const source = collapseWhitespace(readText(sourcePath));
    return findMatches(collapseWhitespace(protocol), /(- \(.*?);/g)
      .filter(signature => !source.includes(`${signature} {`))
      .map(signature => `${sourcePath} lacks ${signature}`);
  });
}

function findKotlinProblems(outputDirectory) {
  const specDirectory = path.join(outputDirectory, 'java', ...javaPackageName.split('.'));
  return readdirSync(specDirectory).flatMap(fileName => {
    const moduleName = fileName.replace(/^Native|Spec\.java$/g, '');
    const [sourcePath] = listFiles(`android/*/${moduleName}Module.kt`);
    if (!sourcePath) return [`${moduleName} has no ${moduleName}Module.kt.`];
    const overriddenNames = findMatches(readText(sourcePath), /override fun (\w+)\(/g);
    return findMatches(readText(path.join(specDirectory, fileName)), /public abstract \w+ (\w+)\(/g)
      .filter(methodName => !overriddenNames.includes(methodName))
      .map(methodName => `${sourcePath} does not override ${methodName}.`);
  });
}

/** Runs React Native's codegen, and looks for each generated method in the native implementations. */
export function findTurboModuleProblems() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'punnet-codegen-'));
  try {
    generateSpecs(outputDirectory);
    return [...findObjectiveCProblems(outputDirectory), ...findKotlinProblems(outputDirectory)];
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
