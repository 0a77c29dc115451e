import { buildDirections, startGuidedTrip, TOWN_TRIP } from '@/dev/replay/guidanceScenario';
import { toPoint } from '@/dev/replay/scenario';
import { skipNextStop } from '@/services/tracking';

const DIRECTIONS_TO_LIBRARY = buildDirections(
  [
    [0, 1130],
    [0, 1300],
    [300, 1300],
    [300, 1000],
    [500, 1000],
  ],
  {
    1: ['right', 'Turn right onto North Lane'],
    2: ['right', 'Turn right onto Back Street'],
    3: ['left', 'Turn left onto Mill Road'],
  },
);

/** The bus misses the turn onto Mill Road and is 150 m beyond it, northbound. */
function missTurn() {
  const scenario = startGuidedTrip(TOWN_TRIP);
  scenario.sendFixes(scenario.bus.driveThrough([[0, 1150]]));
  scenario.utterances.length = 0;
  return scenario;
}

async function missTurnAndReroute() {
  const scenario = missTurn();
  await scenario.answerRequest(DIRECTIONS_TO_LIBRARY);
  return scenario;
}

it('asks for a northbound route to the next stop after a turn missed northbound', () => {
  const { requests, getState } = missTurn();
  expect(getState()).toEqual({ mode: 'rerouting' });
  expect(requests).toEqual([
    {
      from: expect.any(Array),
      to: toPoint([500, 1000]),
      heading: expect.closeTo(0),
      toHeading: expect.closeTo(90),
    },
  ]);
});

it('asks for a northbound route when the receiver reports no speed or bearing', () => {
  const { bus, sendFixes, requests } = startGuidedTrip(TOWN_TRIP);
  sendFixes(bus.driveThrough([[0, 1150]]).map((fix) => ({ ...fix, speedMps: 0, bearing: null })));
  expect(requests[0]?.heading).toBeCloseTo(0);
});

it('guides along the reroute', async () => {
  const { bus, sendFixes, getState, listPhrases } = await missTurnAndReroute();
  sendFixes(bus.driveThrough([[0, 1280]]));
  expect(getState()).toMatchObject({ mode: 'reroute', distanceToStepM: expect.closeTo(20, 0) });
  expect(listPhrases()).toContain('Turn right onto North Lane.');
});

it('makes one request and one announcement while parked 150 m off the route for five minutes', async () => {
  const { bus, sendFixes, answerRequest, requests, listPhrases } = startGuidedTrip(TOWN_TRIP);
  bus.jumpTo([150, 0], 0);
  sendFixes(bus.standFor(5));
  await answerRequest(
    buildDirections(
      [
        [150, 0],
        [100, 0],
        [100, -50],
        [0, -50],
        [0, 0],
      ],
      { 1: ['left', 'Turn left'] },
    ),
  );
  sendFixes(bus.standFor(295));
  expect(requests).toHaveLength(1);
  expect(listPhrases()).toEqual(['Rerouting to Depot.']);
});

it('does not ask again while parked far from where the directions start', async () => {
  const { bus, sendFixes, answerRequest, requests } = startGuidedTrip(TOWN_TRIP);
  bus.jumpTo([350, 0], 0);
  sendFixes(bus.standFor(5));
  await answerRequest(
    buildDirections([
      [180, 0],
      [0, 0],
    ]),
  );
  sendFixes(bus.standFor(295));
  expect(requests).toHaveLength(1);
});

it('makes no request for one fix thousands of kilometers away after 90 s of silence', () => {
  const { bus, sendFixes, requests } = startGuidedTrip(TOWN_TRIP);
  sendFixes(bus.driveThrough([[0, 100]]));
  bus.jumpTo([3_000_000, 0], 90);
  sendFixes(bus.standFor(1));
  bus.jumpTo([0, 900], 0);
  sendFixes(bus.driveThrough([[0, 950]]));
  expect(requests).toEqual([]);
});

it('returns to the trip where the reroute joins it, with no further request', async () => {
  const { bus, sendFixes, getState, requests, listPhrases } = await missTurnAndReroute();
  sendFixes(
    bus.driveThrough([
      [0, 1300],
      [300, 1300],
      [300, 1000],
      [400, 1000],
    ]),
  );
  expect(getState()).toMatchObject({ mode: 'route', step: { maneuver: 'left' } });
  expect(requests).toHaveLength(1);
  expect(listPhrases()).toContain('Back on route.');
});

it('returns to the trip where the driver joins it, beyond the stop', async () => {
  const { bus, sendFixes, getState } = await missTurnAndReroute();
  sendFixes(
    bus.driveThrough([
      [0, 1300],
      [1200, 1300],
      [1200, 1060],
      [1300, 1060],
    ]),
  );
  expect(getState()).toMatchObject({ mode: 'route', step: { maneuver: 'arrive' } });
});

it('asks again when the bus leaves the reroute', async () => {
  const { bus, sendFixes, requests } = await missTurnAndReroute();
  sendFixes(bus.driveThrough([[0, 1400]]));
  expect(requests).toHaveLength(2);
});

it('asks for the stop after the one that the driver skips', async () => {
  const { trip, getTracker, setTracker, requests } = await missTurnAndReroute();
  setTracker(skipNextStop(trip.route, getTracker(), 0));
  expect(requests[1]?.to).toEqual(toPoint([1500, 1060]));
});

describe('a stale response', () => {
  it('is ignored after the driver skips its stop', async () => {
    const { trip, getTracker, setTracker, answerRequest, getState } = missTurn();
    setTracker(skipNextStop(trip.route, getTracker(), 0));
    await answerRequest(DIRECTIONS_TO_LIBRARY, 0);
    expect(getState()).toEqual({ mode: 'rerouting' });
  });

  it('is ignored after the bus rejoins the trip', async () => {
    const { bus, sendFixes, answerRequest, getState, listPhrases } = missTurn();
    sendFixes(
      bus.driveThrough([
        [200, 1150],
        [200, 1000],
        [300, 1000],
      ]),
    );
    await answerRequest(DIRECTIONS_TO_LIBRARY);
    expect(getState().mode).toBe('route');
    expect(listPhrases()).not.toContain('Rerouting to Library.');
  });

  it('is ignored after the trip is stopped', async () => {
    const { service, answerRequest, getState } = missTurn();
    service.stopTrip();
    await answerRequest(DIRECTIONS_TO_LIBRARY);
    expect(getState()).toEqual({ mode: 'idle' });
  });
});

describe('when routing fails', () => {
  /** Refuses every request while the bus stands, and returns the second of each retry. */
  async function refuseFor(scenario: ReturnType<typeof missTurn>, durationS: number) {
    const retrySeconds: number[] = [];
    await scenario.answerRequest(null);
    for (let second = 1; second <= durationS; second++) {
      const requestCount = scenario.requests.length;
      scenario.sendFixes(scenario.bus.standFor(1));
      if (scenario.requests.length === requestCount) continue;
      retrySeconds.push(second);
      await scenario.answerRequest(null);
    }
    return retrySeconds;
  }

  it('is unavailable and says so once', async () => {
    const scenario = missTurn();
    await refuseFor(scenario, 60);
    expect(scenario.getState()).toEqual({ mode: 'unavailable' });
    expect(scenario.listPhrases()).toEqual(['Off route. Directions are unavailable.']);
  });

  it('doubles the delay between retries up to a minute', async () => {
    const seconds = await refuseFor(missTurn(), 200);
    const delaysS = seconds.slice(1).map((second, index) => second - seconds[index]!);
    expect(delaysS).toEqual([10, 20, 40, 60, 60]);
  });

  it('recovers by itself when a retry succeeds', async () => {
    const { bus, sendFixes, answerRequest, getState } = missTurn();
    await answerRequest(null);
    sendFixes(bus.standFor(5));
    await answerRequest(DIRECTIONS_TO_LIBRARY);
    expect(getState().mode).toBe('reroute');
  });

  it('retries at once when the connection returns', async () => {
    const { service, answerRequest, requests } = missTurn();
    await answerRequest(null);
    service.retryRouting();
    expect(requests).toHaveLength(2);
  });

  it("resumes the trip's guidance on rejoining", async () => {
    const { bus, sendFixes, answerRequest, getState } = missTurn();
    await answerRequest(null);
    sendFixes(
      bus.driveThrough([
        [200, 1150],
        [200, 1000],
        [300, 1000],
      ]),
    );
    expect(getState().mode).toBe('route');
  });
});
