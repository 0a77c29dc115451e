import { Command } from 'commander';
import { spawnSync } from 'node:child_process';
import path from 'node:path';

const command = new Command('npm run screenshots --')
  .description('Captures the scenes in dev/screenshots/scenes from the running app.')
  .argument('<OUTPUT_DIRECTORY>')
  .argument('[FILTER]', "a regular expression for a scene's title or file name", '.')
  .option('--scale <FACTOR>', 'image pixels per dp', '2')
  .parse();
const [outputDirectory, filter] = command.processedArgs as [string, string];

const { status } = spawnSync(
  process.execPath,
  [
    require.resolve('@playwright/test/cli'),
    ...['test', '--config', path.join(__dirname, 'playwright.config.ts'), '--grep', filter],
  ],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      SCREENSHOT_DIRECTORY: path.resolve(process.env.INIT_CWD ?? '.', outputDirectory),
      SCREENSHOT_SCALE: command.opts<{ scale: string }>().scale,
    },
  },
);
process.exitCode = status ?? 1;
