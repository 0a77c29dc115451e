import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { InputError } from '../../imports/inputError.js';
import { createBuilderConfig, type DrivingSide } from './config.js';

interface GraphBuildOptions {
  filePath: string;
  graphDirectory: string;
  drivingSide: DrivingSide;
  reportProgress(fraction: number): void;
}

/** The builder reports no progress, but logs these lines as it enters its stages. */
const STAGE_LOG_PATTERNS = [
  /Parsing files for ways/,
  /Parsing files for nodes/,
  /Building \d+ tiles/,
  /Enhancing local graph/,
  /Creating shortcuts/,
  /Validating/,
];

export async function buildGraph({
  filePath,
  graphDirectory,
  drivingSide,
  reportProgress,
}: GraphBuildOptions): Promise<void> {
  const config = JSON.stringify(createBuilderConfig(graphDirectory, drivingSide));
  const builder = spawn(await findBuilderPath(), [
    '--inline-config',
    config,
    path.resolve(filePath),
  ]);

  let lastLogLine = '';
  for (const output of [builder.stdout, builder.stderr]) {
    createInterface(output).on('line', (line) => {
      lastLogLine = line.trim() || lastLogLine;
      const stageIndex = STAGE_LOG_PATTERNS.findIndex((pattern) => pattern.test(line));
      if (stageIndex !== -1) reportProgress(stageIndex / STAGE_LOG_PATTERNS.length);
    });
  }

  const [exitCode, signal] = await once(builder, 'close');
  if (exitCode !== 0) {
    throw new InputError(
      `valhalla_build_tiles failed (${signal ?? `exit code ${exitCode}`}): ${lastLogLine}`,
    );
  }
  reportProgress(1);
}

/** The package's CLI can run the builder too, but exits with 0 when a signal ends it. */
async function findBuilderPath(): Promise<string> {
  const packageDirectory = path.dirname(
    createRequire(import.meta.url).resolve('@valhallajs/valhallajs'),
  );
  const cliPath = path.join(packageDirectory, 'bin', 'valhalla-cli.js');
  const { stdout } = await promisify(execFile)(process.execPath, [cliPath, 'print_bin_path']);
  return path.join(stdout.trim(), 'valhalla_build_tiles');
}
