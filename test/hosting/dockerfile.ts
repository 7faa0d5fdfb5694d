import { repositoryRoot } from '@twofold/dev/environment';
import { exec } from 'node:child_process';
import { cp, mkdir, readFile, stat } from 'node:fs/promises';
import { basename, delimiter, join, relative } from 'node:path';
import { promisify } from 'node:util';

const WORKDIR = '/app';

/** Returns each instruction of deploy/Dockerfile as its keyword and the rest of its line. */
export async function readInstructions() {
  const text = await readFile(join(repositoryRoot, 'deploy/Dockerfile'), 'utf8');
  const matches = text.replaceAll('\\\n', '').matchAll(/^([A-Z]+) (.*)$/gm);
  return Array.from(matches, ([, keyword, argument]) => ({ keyword, argument }));
}

/** Runs the COPY and RUN instructions on this machine, one directory per stage. Returns the last stage's directory. */
export async function buildWithoutContainer(outputDirectory: string) {
  let stageDirectory = '';
  for (const { keyword, argument } of await readInstructions()) {
    if (keyword === 'FROM') {
      stageDirectory = join(outputDirectory, argument.split(' AS ')[1]);
      await mkdir(stageDirectory);
    }
    if (keyword === 'COPY') await copyFiles(argument, outputDirectory, stageDirectory);
    if (keyword === 'RUN') await promisify(exec)(argument, { cwd: stageDirectory, env: createBuildEnvironment() });
  }
  return stageDirectory;
}

async function copyFiles(argument: string, outputDirectory: string, stageDirectory: string) {
  const [, sourceStage, sources, destination] = /^(?:--from=(\w+) )?(.+) (\S+)$/.exec(argument);
  for (const source of sources.split(' ')) {
    const sourcePath = sourceStage
      ? join(outputDirectory, sourceStage, relative(WORKDIR, source))
      : join(repositoryRoot, source);
    const fileName = (await stat(sourcePath)).isFile() ? basename(source) : '';
    await cp(sourcePath, join(stageDirectory, destination, fileName), { recursive: true, verbatimSymlinks: true });
  }
}

/** Hides the repository's own tools, which `npm run` adds to PATH, and prefers the cache that `npm ci` filled. */
function createBuildEnvironment() {
  const pathEntries = process.env.PATH.split(delimiter).filter((entry) => !entry.endsWith('node_modules/.bin'));
  return {
    ...process.env,
    PATH: pathEntries.join(delimiter),
    npm_config_audit: 'false',
    npm_config_prefer_offline: 'true',
    npm_config_update_notifier: 'false',
  };
}
