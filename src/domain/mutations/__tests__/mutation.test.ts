import { buildJob } from '../../../../dev/data/builders';
import { buildCompleteJob } from '../../../../dev/data/mutationBuilders';
import { mutationSchema } from '../mutation';

test.each([
  ['only spaces', '  \n', false],
  ['2000 letters inside spaces', ` ${'a'.repeat(2000)} `, true],
  ['2001 letters', 'a'.repeat(2001), false],
  ['2000 UTF-16 units of emoji', '🔧'.repeat(1000), true],
  ['2002 UTF-16 units of emoji', '🔧'.repeat(1001), false],
])('validates notes of %s', (_description, notes, expectedValidity) => {
  expect(mutationSchema.safeParse(buildCompleteJob(buildJob(), { notes })).success).toBe(
    expectedValidity,
  );
});
