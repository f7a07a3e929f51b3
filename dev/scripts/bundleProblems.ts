const BYTECODE_LIMIT_BYTES = 6_000_000;

/** A second build of either breaks `instanceof FirebaseError` or the SDK's component registry. */
const SINGLE_BUILD_PACKAGES = ['@firebase/app', '@firebase/util'];

/** Describes what makes a release bundle unfit to ship. `modulePaths` are relative to the root. */
export function findBundleProblems(modulePaths: string[], bytecodeBytes: number): string[] {
  const problems = modulePaths
    .filter(modulePath => modulePath.startsWith('dev/'))
    .map(modulePath => `${modulePath} is development code`);

  for (const name of SINGLE_BUILD_PACKAGES) {
    const builds = modulePaths.filter(
      modulePath => modulePath.includes(`/${name}/dist/`) && modulePath.includes('/index.'),
    );
    if (builds.length > 1) {
      problems.push(`${name} is bundled ${builds.length} times`);
    }
  }

  if (bytecodeBytes >= BYTECODE_LIMIT_BYTES) {
    problems.push(`bytecode must be under ${BYTECODE_LIMIT_BYTES} bytes, but is ${bytecodeBytes}`);
  }
  return problems;
}
