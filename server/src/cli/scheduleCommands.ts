import { Argument, Option } from 'commander';
import { DateTime } from 'luxon';
import { importGtfs } from '../imports/gtfs/importGtfs.js';
import type { GtfsSummary } from '../imports/gtfs/summary.js';
import { listBlocks } from '../schedule/blockQueries.js';
import type { Block } from '../schedule/schemas.js';
import { getLocalDate } from '../schedule/serviceDays.js';
import { defineAgencyCommand, type AgencyCommandContext } from './command.js';
import { formatCount, formatTable } from './format.js';
import { parseDate } from './optionParsers.js';

function formatGtfsSummary(summary: GtfsSummary): string[] {
  const { today, tripCount, departureCount, interpolatedTimeCount } = summary;
  const counts = [
    formatCount(summary.routeCount, 'route'),
    formatCount(summary.stopCount, 'stop'),
    formatCount(tripCount, 'trip'),
    formatCount(summary.stopTimeCount, 'stop time'),
    formatCount(summary.shapeCount, 'shape'),
  ];
  return [
    `Imported ${counts.join(', ')}.`,
    interpolatedTimeCount > 0 &&
      `Interpolated ${formatCount(interpolatedTimeCount, 'blank time')} by distance.`,
    departureCount > tripCount &&
      `With their frequencies, the trips make ${formatCount(departureCount, 'departure')}.`,
    summary.firstServiceDate &&
      `Service runs from ${summary.firstServiceDate} to ${summary.lastServiceDate}.`,
    today.tripCount > 0 &&
      `Today (${today.date}): ${formatCount(today.tripCount, 'trip')} in ${formatCount(today.blockCount, 'block')}.`,
    ...summary.warnings.map((warning) => `Warning: ${warning}`),
  ].filter((line) => typeof line === 'string');
}

function formatBlocks({
  date,
  timezone,
  blocks,
}: {
  date: string;
  timezone: string;
  blocks: Block[];
}) {
  if (blocks.length === 0) return [`The imported schedule has no service on ${date}.`];
  const formatTime = (instant: string) =>
    DateTime.fromISO(instant, { zone: timezone, locale: 'en-US' }).toFormat('ccc HH:mm');
  return formatTable([
    ['ID', 'Name', 'Starts', 'Ends', 'Trips'],
    ...blocks.map(({ id, name, startsAt, endsAt, tripCount }) => [
      id,
      name,
      formatTime(startsAt),
      formatTime(endsAt),
      String(tripCount),
    ]),
  ]);
}

const importGtfsCommand = defineAgencyCommand({
  name: 'import-gtfs',
  summary: "Replace the agency's schedule with a GTFS feed",
  details: 'A failed import changes nothing. Running trips, assignments and history are kept.',
  fileArgument: new Argument('<feed.zip>', 'a GTFS Schedule zip file'),
  run: ({ database, agency, path, reportProgress }) =>
    importGtfs(database, agency, path, reportProgress),
  formatResult: formatGtfsSummary,
});

const listBlocksCommand = defineAgencyCommand({
  name: 'list-blocks',
  summary: 'List the blocks that drivers can be assigned on a date',
  options: [
    new Option('--date <date>', 'a service date as YYYY-MM-DD; by default today').argParser(
      parseDate,
    ),
  ],
  async run({ database, agency, options }: AgencyCommandContext<{ date?: string }>) {
    const date = options.date ?? getLocalDate(Date.now(), agency.timezone);
    const blocks = await database.withAgency(agency.id, (transaction) =>
      listBlocks(transaction, { date }),
    );
    return { date, timezone: agency.timezone, blocks };
  },
  formatResult: formatBlocks,
});

export const scheduleCommands = [importGtfsCommand, listBlocksCommand];
