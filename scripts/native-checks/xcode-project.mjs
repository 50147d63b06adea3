import { parse } from '@bacons/xcode/json';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { listFiles, readText } from './files.mjs';

const APP_TARGET_NAME = 'Punnet';
/** Each target compiles the directory that has its name, and these files from ios/Shared. */
const SHARED_SOURCES = { Punnet: 'ios/Shared/*', PunnetWidget: 'ios/Shared/*', PunnetShare: 'ios/Shared/AppGroup' };

const { objects, rootObject } = parse(readText('ios/Punnet.xcodeproj/project.pbxproj'));
const project = objects[rootObject];
const targets = project.targets.map(id => objects[id]);

/** Returns [id, path] for each file under the group or file `id`. */
function listFileEntries(id, parentPath) {
  const entryPath = path.posix.join(parentPath, objects[id].path ?? '');
  return objects[id].children?.flatMap(childId => listFileEntries(childId, entryPath)) ?? [[id, entryPath]];
}

const pathsById = new Map(listFileEntries(project.mainGroup, 'ios'));

function getPhaseFileIds(target, phaseType) {
  const phases = target.buildPhases.map(id => objects[id]).filter(phase => phase.isa === phaseType);
  return phases.flatMap(phase => phase.files.map(id => objects[id].fileRef));
}

function findTargetProblems(name, sharedSources) {
  const target = targets.find(candidate => candidate.name === name);
  if (!target) return [`The project has no target ${name}.`];
  const memberPaths = ['PBXSourcesBuildPhase', 'PBXResourcesBuildPhase']
    .flatMap(phaseType => getPhaseFileIds(target, phaseType))
    .map(id => pathsById.get(id));
  const settingPaths = objects[target.buildConfigurationList].buildConfigurations
    .map(id => objects[id].buildSettings)
    .flatMap(settings => [`ios/${settings.INFOPLIST_FILE}`, `ios/${settings.CODE_SIGN_ENTITLEMENTS}`]);
  const sourcePatterns = ['swift', 'mm', 'storyboard', 'xcprivacy'].map(extension => `ios/${name}/*.${extension}`);
  const expectedPaths = listFiles(...sourcePatterns, `${sharedSources}.swift`, 'assets/fonts');
  return [
    ...expectedPaths.filter(file => !memberPaths.includes(file)).map(file => `${file} is not in target ${name}.`),
    ...[...memberPaths, ...settingPaths]
      .filter(file => !existsSync(file))
      .map(file => `${name} refers to a missing ${file}.`),
  ];
}

function findEmbeddingProblems() {
  const app = targets.find(target => target.name === APP_TARGET_NAME);
  const embeddedIds = getPhaseFileIds(app, 'PBXCopyFilesBuildPhase');
  const dependencies = app.dependencies.map(id => objects[objects[id].target]);
  return targets
    .filter(
      target => target !== app && !(embeddedIds.includes(target.productReference) && dependencies.includes(target)),
    )
    .map(target => `${APP_TARGET_NAME} does not build and embed ${target.name}.`);
}

export function findXcodeProblems() {
  return [
    ...Object.entries(SHARED_SOURCES).flatMap(([name, sharedSources]) => findTargetProblems(name, sharedSources)),
    ...findEmbeddingProblems(),
  ];
}
