const path = require('node:path');
const { parse } = require('@bacons/xcode/json');
const { readText } = require('./iosFiles');

const APP_NAME = 'Tilmorrow';
const EXTENSION_NAMES = [
  'TilmorrowMonitor',
  'TilmorrowShieldAction',
  'TilmorrowShieldConfiguration',
];
const TARGET_NAMES = [APP_NAME, ...EXTENSION_NAMES];

const projectText = readText('Tilmorrow.xcodeproj/project.pbxproj');
const { objects, rootObject } = parse(projectText);
const project = objects[rootObject];

function getObjects(ids) {
  return ids.map(id => objects[id]);
}

/** Returns an `[id, path relative to ios/]` entry for each file reference under `id`. */
function listFileEntries(id, parentPath) {
  const { children, sourceTree, path: ownPath = '' } = objects[id];
  const fullPath = path.join(
    sourceTree === '<group>' ? parentPath : '',
    ownPath,
  );
  return children
    ? children.flatMap(childId => listFileEntries(childId, fullPath))
    : [[id, fullPath]];
}

const filePathsById = new Map(listFileEntries(project.mainGroup, ''));

function getTarget(targetName) {
  return getObjects(project.targets).find(({ name }) => name === targetName);
}

/** Returns the build configurations of a target or of the project. */
function getConfigurations(owner) {
  return getObjects(objects[owner.buildConfigurationList].buildConfigurations);
}

function getBuildSettings(targetName, configurationName = 'Release') {
  const configurations = getConfigurations(getTarget(targetName));
  return configurations.find(({ name }) => name === configurationName)
    .buildSettings;
}

function getBuildPhase(targetName, phaseType) {
  return getObjects(getTarget(targetName).buildPhases).find(
    ({ isa }) => isa === phaseType,
  );
}

/** Returns the phase's sorted inputs: paths for files, and names for package products. */
function listPhaseInputs(targetName, phaseType) {
  return getObjects(getBuildPhase(targetName, phaseType).files)
    .map(({ fileRef, productRef }) =>
      fileRef ? filePathsById.get(fileRef) : objects[productRef].productName,
    )
    .sort();
}

module.exports = {
  APP_NAME,
  EXTENSION_NAMES,
  TARGET_NAMES,
  filePathsById,
  getBuildPhase,
  getBuildSettings,
  getConfigurations,
  getObjects,
  getTarget,
  listPhaseInputs,
  objects,
  project,
  projectText,
};
