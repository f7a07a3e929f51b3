import type { RejectionCode } from '../domain/mutations/plan';

export interface RejectionText {
  title: string;
  message: string;
}

export const LOCAL_WORK_TEXT = 'Your notes and photos are still on this phone.';

const REJECTION_TEXTS: Record<RejectionCode, RejectionText> = {
  job_withdrawn: {
    title: 'This job was withdrawn.',
    message: 'The office has taken it off your list.',
  },
  job_closed: {
    title: 'This job is already closed',
    message: 'It was completed or declined somewhere else.',
  },
  job_already_accepted: {
    title: 'This job is already accepted',
    message: 'Ring the office if you can’t do it.',
  },
  visit_unavailable: {
    title: 'This stop is no longer yours',
    message: 'The office has removed it or given it to someone else.',
  },
  visit_already_done: {
    title: 'This stop is already done',
    message: 'It was marked done somewhere else.',
  },
  visit_already_moved: {
    title: 'This stop has already been moved',
    message: 'Find it on its new day in Calendar.',
  },
  price_conflict: {
    title: 'Already done at another price',
    message: 'Correct the price on the dashboard.',
  },
  customer_unavailable: {
    title: 'This customer has been removed',
    message: 'Ask the office to check their record.',
  },
  more_than_owed: { title: 'More than owed', message: 'They owe less than this now.' },
  photo_file_missing: {
    title: 'A photo is missing',
    message: 'It’s no longer on this phone. The rest of the job is not affected.',
  },
  invalid_document: {
    title: 'The office’s record can’t be read',
    message: 'Ask the office to check it on the dashboard.',
  },
  invalid_argument: {
    title: 'The office didn’t accept this',
    message: 'Update Dayround, then tap Retry.',
  },
  permission_denied: {
    title: 'Your account can’t make this change',
    message: 'Ask the office to check your account.',
  },
};

export function getRejectionText(code: RejectionCode): RejectionText {
  return REJECTION_TEXTS[code];
}
