import { startGuidedTrip, TOWN_TRIP } from '@/dev/replay/guidanceScenario';

import { formatNextStopPhrase, formatSpokenDistance, removeUnspokenSymbols } from './phrases';

it('says each cue and each next stop of a trip once', () => {
  const { bus, sendFixes, listPhrases } = startGuidedTrip(TOWN_TRIP);
  sendFixes(bus.driveThrough(TOWN_TRIP.shape));
  expect(listPhrases()).toEqual([
    'Next stop: Library.',
    'In 450 meters, turn right onto Mill Road.',
    'In 150 meters, turn right onto Mill Road.',
    'Turn right onto Mill Road.',
    'In 450 meters, turn left onto Short Street.',
    'Next stop: Market.',
    'In 150 meters, turn left onto Short Street.',
    'Turn left onto Short Street, then turn right onto Quay Road.',
    'Turn right onto Quay Road.',
    'Last stop: Harbor.',
    'In 150 meters, arrive at Harbor.',
    'Arriving at Harbor.',
  ]);
});

it.each([
  { speedMps: 6, expectedLeadM: 30 },
  { speedMps: 20, expectedLeadM: 100 },
])('calls the turn $expectedLeadM m ahead at $speedMps m/s', ({ speedMps, expectedLeadM }) => {
  const { bus, sendFixes, utterances } = startGuidedTrip(TOWN_TRIP);
  sendFixes(bus.driveThrough([[0, 1000]], speedMps));
  const cue = utterances.find(({ text }) => text === 'Turn right onto Mill Road.');
  expect(Math.abs(1000 - cue!.distanceAlongM - expectedLeadM)).toBeLessThanOrEqual(speedMps + 1);
});

it('times the turn by speed when the receiver reports every speed as 0', () => {
  const { bus, sendFixes, utterances } = startGuidedTrip(TOWN_TRIP);
  const fixes = bus.driveThrough([[0, 1000]], 20);
  sendFixes(fixes.map((fix) => ({ ...fix, speedMps: 0, bearing: null })));
  const cue = utterances.find(({ text }) => text === 'Turn right onto Mill Road.');
  expect(1000 - cue!.distanceAlongM).toBeGreaterThan(75);
});

it('repeats no cue in stop-and-go traffic', () => {
  const { bus, sendFixes, listPhrases } = startGuidedTrip(TOWN_TRIP);
  for (const northM of [600, 700, 850, 900, 960, 980, 995]) {
    sendFixes([...bus.driveThrough([[0, northM]]), ...bus.standFor(20)]);
  }
  expect(listPhrases().filter((phrase) => phrase.includes('Mill Road'))).toHaveLength(3);
});

it('does not follow a prepare cue with an approach cue seconds later', () => {
  const { bus, sendFixes, listPhrases } = startGuidedTrip(TOWN_TRIP);
  bus.jumpTo([0, 780], 0);
  sendFixes([...bus.driveThrough([[0, 790]], 2), ...bus.driveThrough([[0, 920]], 12)]);
  expect(listPhrases().filter((phrase) => phrase.startsWith('In '))).toHaveLength(1);
});

it('announces a stop that lies only 70 m after the previous one', () => {
  const stops: typeof TOWN_TRIP.stops = { Depot: [0, 0], School: [0, 70], Harbor: [2000, 1060] };
  const { bus, sendFixes, listPhrases } = startGuidedTrip({ ...TOWN_TRIP, stops });
  sendFixes(bus.driveThrough([[0, 70]]));
  expect(listPhrases()).toEqual(['Next stop: School.']);
});

it('gives no turn cue during a layover', () => {
  const { bus, sendFixes, listPhrases } = startGuidedTrip({
    ...TOWN_TRIP,
    stops: { Depot: [0, 900], Harbor: [2000, 1060] },
  });
  bus.jumpTo([0, 900], 0);
  sendFixes(bus.standFor(60));
  expect(listPhrases()).toEqual([]);
});

it('holds the next stop back until an imminent turn has been called', () => {
  const { bus, sendFixes, listPhrases } = startGuidedTrip({
    ...TOWN_TRIP,
    stops: { Depot: [0, 0], Corner: [0, 885], Harbor: [2000, 1060] },
  });
  sendFixes(
    bus.driveThrough([
      [0, 1000],
      [100, 1000],
    ]),
  );
  expect(listPhrases().slice(-2)).toEqual(['Turn right onto Mill Road.', 'Last stop: Harbor.']);
});

it('queues a turn behind one that is still being called', () => {
  const { bus, sendFixes, utterances } = startGuidedTrip({
    shape: [
      [0, 0],
      [0, 500],
      [20, 500],
      [20, 520],
      [500, 520],
    ],
    turns: {
      1: ['right', 'Turn right onto Mill Road'],
      2: ['left', 'Turn left onto Short Street'],
      3: ['right', 'Turn right onto Quay Road'],
    },
    stops: { Depot: [0, 0], Harbor: [500, 520] },
  });
  sendFixes(
    bus.driveThrough([
      [0, 500],
      [20, 500],
      [20, 520],
      [100, 520],
    ]),
  );
  expect(utterances).toContainEqual(
    expect.objectContaining({ text: 'Turn right onto Quay Road.', isInterrupting: false }),
  );
});

it('calls a roundabout exit only at the exit', () => {
  const { bus, sendFixes, listPhrases } = startGuidedTrip({
    ...TOWN_TRIP,
    turns: {
      2: ['roundabout_counterclockwise', 'Take the 2nd exit'],
      3: ['roundabout_exit', 'Exit the roundabout'],
    },
  });
  sendFixes(bus.driveThrough(TOWN_TRIP.shape));
  expect(listPhrases().filter((phrase) => /exit the roundabout/i.test(phrase))).toEqual([
    'Exit the roundabout.',
  ]);
});

it('does not say muted cues later', () => {
  const { bus, sendFixes, settings, listPhrases } = startGuidedTrip(TOWN_TRIP);
  settings.isVoiceEnabled = false;
  sendFixes(bus.driveThrough([[0, 900]]));
  settings.isVoiceEnabled = true;
  sendFixes(bus.driveThrough([[0, 1000]]));
  expect(listPhrases()).toEqual(['Turn right onto Mill Road.']);
});

it("speaks in the agency's units", () => {
  const { bus, sendFixes, listPhrases } = startGuidedTrip({ ...TOWN_TRIP, units: 'imperial' });
  sendFixes(bus.driveThrough([[0, 700]]));
  expect(listPhrases()).toContain('In a quarter mile, turn right onto Mill Road.');
});

it.each([
  [160, 'metric', '150 meters'],
  [440, 'metric', '450 meters'],
  [960, 'metric', '1 kilometer'],
  [1400, 'metric', '1.5 kilometers'],
  [150, 'imperial', '500 feet'],
  [800, 'imperial', 'half a mile'],
  [1500, 'imperial', '1 mile'],
] as const)('says %i m in %s units as "%s"', (distanceM, units, expected) => {
  expect(formatSpokenDistance(distanceM, units)).toBe(expected);
});

it.each([
  ['Spectrum *ON REQUEST*', 'Next stop: Spectrum ON REQUEST.'],
  ['Village Quarter Apts.', 'Next stop: Village Quarter Apts.'],
])('says the stop name %j without its markup', (stopName, expected) => {
  expect(removeUnspokenSymbols(formatNextStopPhrase(stopName, false))).toBe(expected);
});
