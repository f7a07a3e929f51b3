import { buildVisit } from '../../../../dev/data/builders';
import { buildMoveVisit, buildSkipVisit } from '../../../../dev/data/mutationBuilders';
import { getWrites } from '../plan';
import { getNextCopyId, planMove, planSkip } from '../visitPlans';

const CLOSED_STATUSES = [
  ['done', 'visit_already_done'],
  ['moved', 'visit_already_moved'],
];

test.each(CLOSED_STATUSES)('rejects skipping a %s visit with %s', (status, code) => {
  const visit = buildVisit({ status });

  expect(planSkip(visit, buildSkipVisit(visit).payload)).toEqual({ outcome: 'rejected', code });
});

test.each(CLOSED_STATUSES)('rejects moving a %s visit with %s', (status, code) => {
  const visit = buildVisit({ status });

  expect(planMove(visit, buildMoveVisit(visit).payload)).toEqual({ outcome: 'rejected', code });
});

test('links a moved visit and its scheduled copy', () => {
  const visit = buildVisit({ id: 'source', status: 'skipped', skip_reason: 'Rain' });
  const { payload } = buildMoveVisit(visit, { copy_id: 'copy', date: '2027-01-14' });

  expect(getWrites(planMove(visit, payload))).toMatchObject([
    { id: 'source', fields: { status: 'moved', moved_to: '2027-01-14', moved_to_id: 'copy' } },
    {
      id: 'copy',
      fields: {
        status: 'scheduled',
        date: '2027-01-14',
        moved_from_id: 'source',
        skip_reason: null,
      },
    },
  ]);
});

test('recognises its own move by moved_to_id', () => {
  const visit = buildVisit({ status: 'moved', moved_to_id: 'copy' });

  expect(planMove(visit, buildMoveVisit(visit, { copy_id: 'copy' }).payload)).toEqual({
    outcome: 'already_applied',
  });
});

test('ends a chain of copies that forms a cycle', () => {
  const chain = [
    buildVisit({ id: 'first', status: 'moved', moved_to_id: 'second' }),
    buildVisit({ id: 'second', status: 'moved', moved_to_id: 'first' }),
  ];

  expect(getNextCopyId(chain)).toBeNull();
});
