import { parseWholeNumber, readInspectionForm } from './inspectionForm';

const BRAKES = { id: 'brakes', label: 'Brakes', critical: true };
const PHOTO = { id: 'photo', fileName: 'photo.jpg', widthPx: 1600 };

function readForm(answer, fields = {}) {
  const answers = { brakes: { note: '', photos: [], ...answer } };
  return readInspectionForm({ odometer: '100', energyPct: '50', answers, ...fields }, [BRAKES]);
}

test.each([
  ['184220', 184220],
  ['184,220', 184220],
  ['184.220', 184220],
  [' 1 184 220 ', 1184220],
  ['184220.5', null],
  ['-5', null],
  ['', null],
])('the reading %j is %j', (text, expected) => {
  expect(parseWholeNumber(text)).toBe(expected);
});

test('an unanswered item leaves the form incomplete', () => {
  expect(readForm({ result: null })).toBeNull();
});

test('a failed item needs a note', () => {
  expect(readForm({ result: 'fail', note: '  ' })).toBeNull();
});

test('a level above 100% leaves the form incomplete', () => {
  expect(readForm({ result: 'pass' }, { energyPct: '101' })).toBeNull();
});

test('a failed critical item is a critical defect', () => {
  expect(readForm({ result: 'fail', note: 'Soft pedal' }).criticalDefects).toEqual([
    { itemId: 'brakes', label: 'Brakes', note: 'Soft pedal', critical: true },
  ]);
});

test('an item changed from Fail to Pass drops its note and photo', () => {
  expect(readForm({ result: 'pass', note: 'Soft pedal', photos: [PHOTO] })).toMatchObject({
    results: [{ note: null, photoIds: [] }],
    photos: [],
  });
});
