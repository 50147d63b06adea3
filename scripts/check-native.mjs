// Checks what can be checked of the native projects without Xcode or the Android SDK. It finds no type errors.
import { findAutolinkingProblems, findPatchProblems } from './native-checks/dependencies.mjs';
import { findResourceProblems } from './native-checks/resources.mjs';
import { findSyntaxProblems } from './native-checks/syntax.mjs';
import { findTurboModuleProblems } from './native-checks/turbo-modules.mjs';
import { findXcodeProblems } from './native-checks/xcode-project.mjs';

const CHECKS = {
  'Patches apply': findPatchProblems,
  'Native dependencies are autolinked': findAutolinkingProblems,
  'Turbo Modules implement their generated specs': findTurboModuleProblems,
  'Swift and Kotlin files parse': findSyntaxProblems,
  'Xcode targets hold every source file and extension': findXcodeProblems,
  'Resources that are referred to by name exist': findResourceProblems,
};

for (const [title, findProblems] of Object.entries(CHECKS)) {
  const problems = findProblems();
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${title}`);
  problems.forEach(problem => console.log(`     ${problem}`));
  if (problems.length > 0) process.exitCode = 1;
}
