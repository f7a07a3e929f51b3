import { buildJob } from '../../../../dev/data/builders';
import {
  formatCompletionTitle,
  formatJobSchedule,
  formatOnMyWayText,
  getNotesError,
} from '../jobText';
import { describeOmittedPhotos, formatSendProgress } from '../photoText';

const TODAY = '2027-01-12';

test.each([
  ['2027-01-12', '10:00', '12:00', 'Today, 10:00–12:00'],
  ['2027-01-13', '13:00', null, 'Tomorrow · From 13:00'],
  ['2027-01-14', null, '12:00', 'Thu 14 Jan · By 12:00'],
  ['2027-01-11', null, null, 'Yesterday · Any time'],
])('formats a job on %s from %s to %s as "%s"', (date, window_start, window_end, expected) => {
  expect(formatJobSchedule(buildJob({ date, window_start, window_end }), TODAY)).toBe(expected);
});

test.each([
  ['Completed at 11:40', Date.parse('2027-01-12T11:40Z')],
  ['Completed Fri 8 Jan at 16:05', Date.parse('2027-01-08T16:05Z')],
  ['Job completed', null],
])('titles a completion "%s"', (expected, completedAt) => {
  expect(formatCompletionTitle(completedAt, TODAY)).toBe(expected);
});

test('leaves a blank name out of the On my way text', () => {
  expect(formatOnMyWayText(' ')).toBe('Hello. I’m on my way to you now.');
});

test.each([
  ['one character', 'x'],
  ['2000 characters inside whitespace', ` ${'x'.repeat(2000)}\n`],
  ['1000 emoji of two UTF-16 units each', '🔧'.repeat(1000)],
])('accepts notes of %s', (_description, notes) => {
  expect(getNotesError(notes)).toBeNull();
});

test.each([
  ['only whitespace', ' \n\t', 'Add a note about the work before you submit.'],
  [
    '2001 characters',
    'x'.repeat(2001),
    'Your notes are 1 character too long. Shorten them to submit.',
  ],
  [
    '1001 emoji',
    '🔧'.repeat(1001),
    'Your notes are 2 characters too long. Shorten them to submit.',
  ],
])('rejects notes of %s', (_description, notes, expected) => {
  expect(getNotesError(notes)).toBe(expected);
});

test.each([
  ['Notes to send · 2 photos to send', true, ['pending', 'pending']],
  ['Notes sent', false, []],
  ['Notes sent · sending photo 2 of 3', false, ['uploaded', 'uploading', 'pending']],
  ['Notes sent · 1 photo not sent, trying again', false, ['uploaded', 'failed']],
  ['Notes sent · 1 photo missing', false, ['uploaded', 'missing']],
  ['Notes sent · 1 photo on this phone', false, ['local']],
  ['Notes sent · 2 photos sent', false, ['uploaded', 'uploaded']],
])('reports progress as "%s"', (expected, isCompletionPending, statuses) => {
  expect(formatSendProgress(isCompletionPending, statuses)).toBe(expected);
});

test('names every cause when photos are left out for several', () => {
  expect(describeOmittedPhotos({ unreadableCount: 1, failedCount: 0, excessCount: 2 })).toEqual({
    title: '3 photos weren’t added',
    message: '1 picture couldn’t be read. A job can have 10 photos.',
  });
});
