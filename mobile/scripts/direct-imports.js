// Metro bundles everything that an index file re-exports. For the web, each name is taken from its own file instead.
// Babel only marks the name and Metro finds the file, because Babel's cached output would outlive a change of the index.
const { readFileSync } = require('node:fs');

/** Each consists of `export { name } from './file'` alone. After a change here, export once with `--clear`. */
const INDEXES = ['@/components', 'gifted-charts-core'];

/** A Babel plugin that turns `import { A, B } from 'index'` into imports from 'index?A' and 'index?B'. */
function markImports({ types, caller }) {
  if (caller((bundler) => bundler?.platform) !== 'web') return {};
  const ImportDeclaration = (path) => {
    const { source, specifiers } = path.node;
    if (!INDEXES.includes(source.value) || !specifiers.every((each) => each.imported)) return;
    const marked = (each) => types.stringLiteral(`${source.value}?${each.imported.name}`);
    path.replaceWithMultiple(specifiers.map((each) => types.importDeclaration([each], marked(each))));
  };
  return { visitor: { ImportDeclaration } };
}

/** Metro's resolution of a marked import, and undefined for any other. */
function resolveMarked(context, request, platform) {
  const [index, name] = request.split('?');
  if (!name || !INDEXES.includes(index)) return undefined;
  const whole = context.resolveRequest(context, index, platform);
  const reExport = new RegExp(`export {(?:[^}]*,)?\\s*${name}\\s*(?:,[^}]*)?} from '(.+)'`);
  const file = reExport.exec(readFileSync(whole.filePath, 'utf8'))?.[1];
  return file
    ? context.resolveRequest({ ...context, originModulePath: whole.filePath }, file, platform)
    : whole;
}

module.exports = { markImports, resolveMarked };
