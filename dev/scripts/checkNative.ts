import { execFile } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { dependencies } from '../../package.json';
import { findBundleProblems } from './bundleProblems';

// Runs the steps of a release build that need no SDK: autolinking, codegen, Metro and hermesc.

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = 'build/native';
const HERMESC_HOST = process.platform === 'darwin' ? 'osx' : 'linux64';
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_HOST}-bin/hermesc`;

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<string, object | null> }>;
}

async function runCommand(command: string, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(command, args);
  return stdout;
}

function reportCheck(summary: string, problems: string[] = []): void {
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${summary}`);
  for (const problem of problems) {
    console.error(`     ${problem}`);
    process.exitCode = 1;
  }
}

async function checkAutolinking(): Promise<void> {
  const config: AutolinkingConfig = JSON.parse(await runCommand('react-native', ['config']));
  const nativePackages = Object.keys(dependencies).filter(name =>
    existsSync(`node_modules/${name}/android`),
  );
  const problems = PLATFORMS.flatMap(platform =>
    nativePackages
      .filter(name => !config.dependencies[name]?.platforms[platform])
      .map(name => `${name} is not linked on ${platform}`),
  );
  reportCheck(`autolinking: ${nativePackages.length} native packages`, problems);
}

async function checkCodegen(): Promise<void> {
  await runCommand('react-native', ['codegen', `--outputPath=${OUTPUT_DIRECTORY}/codegen`]);
  reportCheck('codegen');
}

/** Resolves to the path of the bundle, built with the options that Gradle and Xcode pass. */
async function buildBundle(platform: string): Promise<string> {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  await runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--max-workers=${Math.ceil(availableParallelism() / PLATFORMS.length)}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return bundlePath;
}

async function checkBundle(platform: string, bundlePath: string): Promise<void> {
  const bytecodePath = `${bundlePath}.hbc`;
  await runCommand(HERMESC, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const modulePaths = sourceMap.sources.map(source => path.relative('.', source));
  const bytecodeBytes = statSync(bytecodePath).size;
  reportCheck(
    `${platform}: ${modulePaths.length} modules, ${(bytecodeBytes / 1e6).toFixed(2)} MB of bytecode`,
    findBundleProblems(modulePaths, bytecodeBytes),
  );
}

async function main(): Promise<void> {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  await Promise.all([checkAutolinking(), checkCodegen()]);
  await Promise.all(
    PLATFORMS.map(async platform => checkBundle(platform, await buildBundle(platform))),
  );
}

main();
