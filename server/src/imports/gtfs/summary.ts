import { IANAZone } from 'luxon';
import type { Services } from './readCalendars.js';
import type { GtfsTrip } from './readTrips.js';

export interface GtfsSummary {
  timezone: string;
  routeCount: number;
  stopCount: number;
  shapeCount: number;
  tripCount: number;
  stopTimeCount: number;
  interpolatedTimeCount: number;
  /** More than `tripCount` when frequencies.txt repeats trips. */
  departureCount: number;
  firstServiceDate: string | null;
  lastServiceDate: string | null;
  today: { date: string; blockCount: number; tripCount: number };
  warnings: string[];
}

interface StoredFeed {
  storedTripIds: Set<string>;
  shapeIdsByGtfsId: Map<string, string>;
  services: Services;
}

export function getServiceDateRange({ calendars, exceptions }: Services) {
  const dates = [
    ...calendars.flatMap((calendar) =>
      calendar.weekdays.length > 0 ? [calendar.startDate, calendar.endDate] : [],
    ),
    ...exceptions.flatMap((exception) => (exception.isAdded ? [exception.date] : [])),
  ].sort();
  return { firstServiceDate: dates[0] ?? null, lastServiceDate: dates.at(-1) ?? null };
}

/** Describes signs that this is an outdated feed, or another agency's. */
export function listFeedWarnings(summary: GtfsSummary, agency: { timezone: string }): string[] {
  const { timezone, today, lastServiceDate } = summary;
  const getUtcOffset = (zone: string) => IANAZone.create(zone).offset(Date.now());
  const warnings = [];

  if (getUtcOffset(timezone) !== getUtcOffset(agency.timezone)) {
    warnings.push(
      `The feed's times are in ${timezone}, and drivers see them converted to the agency's ` +
        `${agency.timezone}. If that is wrong, run update-agency --timezone ${timezone}.`,
    );
  }
  if (today.tripCount === 0) {
    const isExpired = lastServiceDate !== null && lastServiceDate < today.date;
    warnings.push(
      `The feed has no service today (${today.date}), so drivers see no trips.` +
        (isExpired ? ` It expired on ${lastServiceDate}: import a current feed.` : ''),
    );
  }
  return warnings;
}

/** Describes the trips that drivers will not see, or will see without the feed's own shape. */
export function listTripWarnings(trips: GtfsTrip[], feed: StoredFeed): string[] {
  const { storedTripIds, shapeIdsByGtfsId, services } = feed;
  const serviceIds = new Set(
    [...services.calendars, ...services.exceptions].map((service) => service.serviceId),
  );
  const storedTrips = trips.filter((trip) => storedTripIds.has(trip.id));

  return [
    ...describeTrips(
      'Trips left out, because they have fewer than two scheduled stops',
      trips.filter((trip) => !storedTripIds.has(trip.id)),
    ),
    ...describeTrips(
      'Trips that never run, because no calendar has their service_id',
      storedTrips.filter((trip) => !serviceIds.has(trip.serviceId)),
    ),
    ...describeTrips(
      'Trips with no shape, which navigation routes through their stops',
      storedTrips.filter((trip) => !shapeIdsByGtfsId.has(trip.shapeId)),
    ),
  ];
}

function describeTrips(description: string, trips: GtfsTrip[]): string[] {
  const [firstTrip] = trips;
  return firstTrip ? [`${description}: ${trips.length}, such as "${firstTrip.id}".`] : [];
}
