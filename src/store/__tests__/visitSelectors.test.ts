import { buildVisit } from '../../../dev/data/builders';
import { buildVisitCompletion, selectVisitPricePence } from '../visitSelectors';

const visit = buildVisit({ price_pence: 2000 });

function buildState(draftPence) {
  const drafts = draftPence === undefined ? [] : [[visit.id, { price_pence: draftPence }]];
  return { records: { visitDrafts: new Map(drafts) } };
}

test.each([
  ['scheduled', 800],
  ['skipped', 800],
  ['done', 2000],
  ['moved', 2000],
])('prices a %s visit with a draft of 800 at %i', (status, expectedPence) => {
  expect(selectVisitPricePence(buildState(800), { ...visit, status })).toBe(expectedPence);
});

test('prices a visit without a draft at its own price', () => {
  expect(selectVisitPricePence(buildState(), visit)).toBe(2000);
});

test.each([
  [undefined, null],
  [2000, null],
  [800, 800],
  [0, 0],
])('completes a visit with a draft of %s at price_pence %s', (draftPence, expectedPence) => {
  const { payload } = buildVisitCompletion(buildState(draftPence), visit);

  expect(payload.price_pence).toBe(expectedPence);
});
