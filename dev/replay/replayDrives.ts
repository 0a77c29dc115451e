import { writeFileSync } from 'node:fs';

import { program } from 'commander';

import { readDrives, replayDrive } from './drives';

program
  .name('npm run replay --')
  .description("Runs recorded or simulated drives through the app's tracker.")
  .argument('<drives>', 'gzipped JSON array of drives')
  .argument('<results>', 'JSON file to write')
  .action((drivesPath: string, resultsPath: string) => {
    try {
      const results = readDrives(drivesPath).map(replayDrive);
      writeFileSync(resultsPath, JSON.stringify(results));
      console.log(`Replayed ${results.length} drives into ${resultsPath}`);
    } catch (error) {
      const reason = error instanceof Error ? error.message : String(error);
      program.error(`Cannot replay ${drivesPath} into ${resultsPath}: ${reason}`);
    }
  })
  .parse();
