import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { FONT_FAMILIES } from '@/constants/theme';

import { ROOT_DIRECTORY } from '../stack/paths';
import { runCommand, withTemporaryDirectory } from './projectCopy';

const BYTES_PER_MB = 1_000_000;
const MAX_BYTECODE_MB = 7;
const EXPECTED_FONTS: string[] = [...Object.values(FONT_FAMILIES), 'MaterialCommunityIcons'];
const FORBIDDEN_SOURCE =
  /^\/(dev|e2e|integration|server)\/|\.test\.tsx?$|\/node_modules\/(maplibre-gl|sql\.js|react-native-web)\//;
/** On Linux, the Hermes compiler is published for x64 only. */
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}
type AssetMap = Record<string, { name: string; type: string }>;

async function readJson<Content>(filePath: string): Promise<Content> {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

async function getSizeMb(filePaths: string[]): Promise<number> {
  const stats = await Promise.all(filePaths.map((filePath) => stat(filePath)));
  return stats.reduce((sum, { size }) => sum + size, 0) / BYTES_PER_MB;
}

export function findBundleProblems(): Promise<string[]> {
  return withTemporaryDirectory(async (outputDirectory) => {
    await runCommand(ROOT_DIRECTORY, 'npx', [
      ...['expo', 'export', '--platform', 'android', '--platform', 'ios'],
      ...['--source-maps', '--dump-assetmap', '--output-dir', outputDirectory],
      ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
    ]);
    return [
      ...(await findCodeProblems(outputDirectory)),
      ...(await findFontProblems(outputDirectory)),
    ];
  });
}

async function findCodeProblems(outputDirectory: string): Promise<string[]> {
  const resolveOutput = (filePath: string) => path.join(outputDirectory, filePath);
  const { fileMetadata } = await readJson<ExportMetadata>(resolveOutput('metadata.json'));
  const problems: string[] = [];

  for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
    const { sources } = await readJson<{ sources: string[] }>(resolveOutput(`${bundle}.map`));
    const codeMb = await getSizeMb([resolveOutput(bundle)]);
    const assetsMb = await getSizeMb(assets.map((asset) => resolveOutput(asset.path)));
    const codeKind = CAN_COMPILE_BYTECODE ? 'bytecode' : 'JavaScript (size limit not checked)';
    console.log(
      `${platform}: ${codeMb.toFixed(2)} MB of ${codeKind} from ${sources.length} modules, ` +
        `${assetsMb.toFixed(2)} MB of assets`,
    );

    if (CAN_COMPILE_BYTECODE && codeMb >= MAX_BYTECODE_MB) {
      problems.push(`The ${platform} bytecode is not under ${MAX_BYTECODE_MB} MB.`);
    }
    // FORBIDDEN_SOURCE would match nothing if Metro changed how it writes paths.
    if (!sources.includes('/index.ts')) problems.push(`The ${platform} map lacks "/index.ts".`);
    for (const source of sources.filter((name) => FORBIDDEN_SOURCE.test(name))) {
      problems.push(`The ${platform} bundle contains ${source}.`);
    }
  }
  return problems;
}

async function findFontProblems(outputDirectory: string): Promise<string[]> {
  const assetMap = await readJson<AssetMap>(path.join(outputDirectory, 'assetmap.json'));
  return Object.values(assetMap)
    .filter(({ name, type }) => ['ttf', 'otf'].includes(type) && !EXPECTED_FONTS.includes(name))
    .map(({ name }) => `The bundles contain the unused font ${name}.`);
}
