import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { listFiles, readText } from './files.mjs';

registerDynamicLanguage({ kotlin, swift });

/** The parser marks unexpected text with an ERROR node, and a missing token with an empty leaf. */
function findErrorNodes(node) {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) return [node];
  return node.children().flatMap(findErrorNodes);
}

export function findSyntaxProblems() {
  return listFiles('android/*.kt', 'ios/*.swift').flatMap(path => {
    const root = parse(path.endsWith('.kt') ? 'kotlin' : 'swift', readText(path)).root();
    return findErrorNodes(root).map(node => `${path}:${node.range().start.line + 1} has a syntax error.`);
  });
}
