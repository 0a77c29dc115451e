import { startGuidedTrip, TOWN_TRIP } from '@/dev/replay/guidanceScenario';

function startAndDrive(...waypoints: [number, number][]) {
  const scenario = startGuidedTrip(TOWN_TRIP);
  scenario.sendFixes(scenario.bus.driveThrough(waypoints));
  return scenario;
}

it('shows the first turn before any fix', () => {
  expect(startGuidedTrip(TOWN_TRIP).getState()).toMatchObject({
    mode: 'route',
    step: { maneuver: 'right' },
  });
});

it('shows the upcoming turn and the distance to it', () => {
  expect(startAndDrive([0, 700]).getState()).toMatchObject({
    step: { instruction: 'Turn right onto Mill Road' },
    distanceToStepM: expect.closeTo(300, 0),
    followingStep: null,
  });
});

it('keeps the instruction while the bus waits 35 m before the turn', () => {
  const { bus, sendFixes, getState } = startAndDrive([0, 950]);
  sendFixes([...bus.driveThrough([[0, 965]], 5), ...bus.standFor(180)]);
  expect(getState()).toMatchObject({
    step: { instruction: 'Turn right onto Mill Road' },
    distanceToStepM: expect.closeTo(35, -1),
  });
});

it('does not bring a completed turn back when progress slips by a few meters', () => {
  const { getTracker, setTracker, getState } = startAndDrive([0, 1000], [20, 1000]);
  setTracker({ ...getTracker(), distanceAlongM: 1005 });
  expect(getState()).toMatchObject({ step: { instruction: 'Turn left onto Short Street' } });
});

it('adds the following step when it comes soon after the upcoming one', () => {
  expect(startAndDrive([0, 1000], [800, 1000]).getState()).toMatchObject({
    followingStep: { instruction: 'Turn right onto Quay Road' },
  });
});

it('shows the speed limit of the street that the bus is on', () => {
  expect(startAndDrive([0, 900]).getState()).toMatchObject({ speedLimitKph: 50 });
  expect(startAndDrive([0, 1000], [100, 1000]).getState()).toMatchObject({ speedLimitKph: 30 });
});

it('names the last stop in the final step', () => {
  expect(startAndDrive(...TOWN_TRIP.shape).getState()).toMatchObject({
    step: { maneuver: 'arrive', instruction: 'Arrive at Harbor' },
  });
});

it('shows the right step on the first update after a restart, and says nothing stale', () => {
  const before = startAndDrive([0, 1000], [980, 1000]);
  const trackerState = JSON.parse(JSON.stringify(before.getTracker()));
  const restarted = startGuidedTrip({ ...TOWN_TRIP, trackerState });
  expect(restarted.getState()).toEqual(before.getState());
  expect(restarted.listPhrases()).toEqual([]);
});

it('is unavailable until guidance arrives', () => {
  const { bus, sendFixes, service, trip, getState } = startGuidedTrip({
    ...TOWN_TRIP,
    hasGuidance: false,
  });
  sendFixes(bus.driveThrough([[0, 100]]));
  expect(getState()).toEqual({ mode: 'unavailable' });
  service.startTrip(trip);
  sendFixes(bus.driveThrough([[0, 110]]));
  expect(getState().mode).toBe('route');
});

it('ignores progress after the trip is stopped', () => {
  const { bus, sendFixes, service, getState } = startAndDrive([0, 100]);
  service.stopTrip();
  sendFixes(bus.driveThrough([[0, 200]]));
  expect(getState()).toEqual({ mode: 'idle' });
});
