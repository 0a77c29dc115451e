import { Argument, Option } from 'commander';
import { defineAgencyCommand, type AgencyCommandContext } from '../cli/command.js';
import { formatCount } from '../cli/format.js';
import { importMap, type ImportStage } from './importMap.js';
import { listStopPoints } from './queries.js';

const PROGRESS_STEP_PERCENT = 20;

export const importMapCommand = defineAgencyCommand({
  name: 'import-map',
  summary: "Build an agency's road graph and base map from an OpenStreetMap extract",
  details:
    'Running servers use the new map at once. After a failure the old map stays in service.\n' +
    'Import the schedule first: a base map over its size limit keeps what is near the stops.',
  fileArgument: new Argument('<MAP.osm.pbf>', 'an extract that covers the service area'),
  options: [new Option('--left-hand-traffic', 'vehicles keep to the left')],
  async run(context: AgencyCommandContext<{ leftHandTraffic?: boolean }>) {
    const { database, dataDirectory, agency, options, path } = context;
    let lastMessage = '';

    function reportProgress(stage: ImportStage, fraction: number): void {
      const percent = Math.floor((fraction * 100) / PROGRESS_STEP_PERCENT) * PROGRESS_STEP_PERCENT;
      const message = `${stage}: ${percent}%`;
      if (message !== lastMessage) context.reportProgress(message);
      lastMessage = message;
    }

    return importMap({
      dataDirectory,
      agencyId: agency.id,
      filePath: path,
      drivingSide: options.leftHandTraffic ? 'left' : 'right',
      stops: await database.withAgency(agency.id, listStopPoints),
      reportProgress,
    });
  },
  formatResult({ featureCount, omittedFeatureCount, compressedBaseMapBytes }) {
    const downloadSize = `${Math.ceil(compressedBaseMapBytes / 1000).toLocaleString('en-US')} kB`;
    const lines = [
      `The map is in service. Its base map has ${formatCount(featureCount, 'feature')} and is a ${downloadSize} download.`,
    ];
    if (omittedFeatureCount > 0) {
      lines.push(
        `To fit a phone, it leaves out ${formatCount(omittedFeatureCount, 'feature')} far from the stops. Routing uses every street.`,
      );
    }
    return lines;
  },
});
