import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

function getAppPaths(...directories) {
  return directories.map((directory) => `frontend/src/${directory}`);
}

const SCREEN_LAYERS = ['frontend/app', ...getAppPaths('features')];
const REACT_LAYERS = [
  ...SCREEN_LAYERS,
  ...getAppPaths('components', 'store', 'theme', 'locales'),
];

/** Files under `from` must not import files under `to`. */
const FORBIDDEN_DEPENDENCIES = [
  { from: ['domain'], to: ['frontend', 'backend', 'dev', 'tests'] },
  { from: ['backend'], to: ['frontend', 'dev', 'tests'] },
  { from: ['frontend'], to: ['backend', 'dev', 'tests'] },
  { from: ['dev'], to: ['tests', 'benchmarks'] },
  {
    from: ['frontend/app', 'frontend/src'],
    to: getAppPaths('platform/native'),
  },
  { from: getAppPaths('features'), to: ['frontend/app'] },
  {
    from: getAppPaths(
      'components',
      'store',
      'theme',
      'locales',
      'platform',
      'lib',
    ),
    to: SCREEN_LAYERS,
  },
  { from: getAppPaths('sync'), to: REACT_LAYERS },
  {
    from: getAppPaths('database', 'api', 'wms'),
    to: [...REACT_LAYERS, ...getAppPaths('sync')],
  },
];

function isInside(filePath, directory) {
  return filePath === directory || filePath.startsWith(`${directory}/`);
}

function toRepositoryPath(absolutePath) {
  return path.relative(ROOT_DIRECTORY, absolutePath).replaceAll(path.sep, '/');
}

/** Returns the repository path that `specifier` names, or null for a library. */
function resolveSpecifier(specifier, importerFilename) {
  if (specifier.startsWith('.')) {
    return toRepositoryPath(path.resolve(importerFilename, '..', specifier));
  }
  return /^@standbook\/(.+)/.exec(specifier)?.[1] ?? null;
}

function getFeatureDirectory(filePath) {
  return /^frontend\/src\/features\/[^/]+/.exec(filePath)?.[0];
}

function findViolation(importer, target) {
  const importerFeature = getFeatureDirectory(importer);
  const targetFeature = getFeatureDirectory(target);
  if (importerFeature && targetFeature && importerFeature !== targetFeature) {
    return { from: importerFeature, to: targetFeature };
  }
  for (const dependency of FORBIDDEN_DEPENDENCIES) {
    const from = dependency.from.find((entry) => isInside(importer, entry));
    const to = dependency.to.find((entry) => isInside(target, entry));
    if (from && to && !isInside(importer, to)) return { from, to };
  }
  return null;
}

/** Compares paths only, so it needs no module resolver and no file access. */
export const dependencyDirectionRule = {
  meta: {
    type: 'problem',
    schema: [],
    messages: {
      forbidden: '{{from}} must not import {{to}}. See docs/contributing.md.',
    },
  },
  create(context) {
    const importer = toRepositoryPath(context.filename);

    function checkImport({ source }) {
      if (typeof source?.value !== 'string') return;
      const target = resolveSpecifier(source.value, context.filename);
      const violation = target && findViolation(importer, target);
      if (!violation) return;
      context.report({ node: source, messageId: 'forbidden', data: violation });
    }

    return {
      ImportDeclaration: checkImport,
      ImportExpression: checkImport,
      ExportAllDeclaration: checkImport,
      ExportNamedDeclaration: checkImport,
    };
  },
};
