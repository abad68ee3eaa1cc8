// `npm run bundle`: builds the release JavaScript of both platforms, checks that
// it holds no development code, and compiles it with Hermes.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { findDevelopmentModules } from './findDevelopmentModules.mjs';

const APP_DIRECTORY = path.resolve(import.meta.dirname, '..');
const ROOT_DIRECTORY = path.resolve(APP_DIRECTORY, '../..');
const NODE_MODULES = path.join(ROOT_DIRECTORY, 'node_modules');
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');

const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, {
    cwd: APP_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function bundlePlatform(platform: string): void {
  const bundleFile = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapFile = `${bundleFile}.map`;
  const bytecodeFile = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  runCommand(process.execPath, [
    path.join(NODE_MODULES, 'react-native/cli.js'),
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${sourceMapFile}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ]);

  const { sources } = JSON.parse(readFileSync(sourceMapFile, 'utf8')) as {
    sources: string[];
  };
  const developmentModules = findDevelopmentModules(sources, ROOT_DIRECTORY);
  if (developmentModules.length > 0) {
    throw new Error(
      `The ${platform} bundle must hold no development module, found: ${developmentModules.join(', ')}`
    );
  }

  runCommand(
    path.join(
      NODE_MODULES,
      `hermes-compiler/hermesc/${HERMES_COMPILERS[process.platform]}`
    ),
    ['-emit-binary', '-O', '-w', `-out=${bytecodeFile}`, bundleFile]
  );
  const megabytes = (statSync(bytecodeFile).size / 1_000_000).toFixed(1);
  console.log(
    `${platform}: ${sources.length} modules, none from dev/ or test/; ${megabytes} MB of Hermes bytecode`
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
bundlePlatform('android');
bundlePlatform('ios');
