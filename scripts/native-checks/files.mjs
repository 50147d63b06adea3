import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

/** Returns the files that match the git pathspecs `patterns`, without ignored ones such as Pods. */
export function listFiles(...patterns) {
  const output = execFileSync('git', ['ls-files', '--cached', '--others', '--exclude-standard', ...patterns]);
  return output.toString().split('\n').filter(Boolean);
}

export function readText(path) {
  return readFileSync(path, 'utf8');
}

/** Returns the first capture group of each match of `pattern`. */
export function findMatches(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

export function runNodeScript(script, ...args) {
  return execFileSync(process.execPath, [script, ...args], { encoding: 'utf8' });
}
