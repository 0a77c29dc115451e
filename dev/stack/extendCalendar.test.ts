import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { extendCalendar } from './extendCalendar';

const CALENDAR_HEADER =
  'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date';
const SUNDAY_MS = Date.parse('2027-01-10T12:00:00Z');

function getAddedDates(endDate: string): string {
  const feed = zipSync({
    'trips.txt': strToU8('trip_id,service_id\na,weekday\nb,weekday\nc,saturday'),
    'calendar.txt': strToU8(
      [
        CALENDAR_HEADER,
        `weekday,1,1,1,1,1,0,0,20200101,${endDate}`,
        `saturday,0,0,0,0,0,1,0,20200101,${endDate}`,
      ].join('\n'),
    ),
  });
  return strFromU8(unzipSync(extendCalendar(feed, SUNDAY_MS))['calendar_dates.txt']!);
}

describe('extendCalendar', () => {
  it('gives an expired feed its busiest service today', () => {
    expect(getAddedDates('20201231')).toContain('"weekday","20270110","1"');
  });

  it('adds service on a weekday when the agency does not run', () => {
    expect(getAddedDates('20301231')).toContain('"weekday","20270110","1"');
  });

  it('leaves a day that has trips unchanged', () => {
    expect(getAddedDates('20301231')).not.toContain('20270109');
  });
});
