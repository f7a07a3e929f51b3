import { buildVisit } from '../../../dev/data/builders';
import { buildVisitCompletion, getVisitPricePence } from '../visitPrice';

const visit = buildVisit({ price_pence: 2000 });

function buildDrafts(draftPence) {
  return new Map(draftPence === undefined ? [] : [[visit.id, { price_pence: draftPence }]]);
}

test.each([
  ['scheduled', 800],
  ['skipped', 800],
  ['moved', 800],
  ['done', 2000],
])('prices a %s visit with a draft of 800 at %i', (status, expectedPence) => {
  expect(getVisitPricePence({ ...visit, status }, buildDrafts(800))).toBe(expectedPence);
});

test('prices a visit without a draft at its own price', () => {
  expect(getVisitPricePence(visit, buildDrafts())).toBe(2000);
});

test('applies the draft of a moved visit to its copy', () => {
  const copy = buildVisit({ price_pence: 2000, original_visit_id: visit.id });

  expect(getVisitPricePence(copy, buildDrafts(800))).toBe(800);
});

test.each([
  [undefined, null],
  [2000, null],
  [800, 800],
  [0, 0],
])('completes a visit with a draft of %s at price_pence %s', (draftPence, expectedPence) => {
  const { payload } = buildVisitCompletion(visit, buildDrafts(draftPence));

  expect(payload.price_pence).toBe(expectedPence);
});
