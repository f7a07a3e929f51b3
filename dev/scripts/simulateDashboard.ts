import type { DocumentData } from 'firebase-admin/firestore';
import { parseArgs } from 'node:util';
import { z } from 'zod/v3';
import { createAdminDatabase } from '../../functions/src/adminDatabase';
import { getToday } from '../../src/domain/dates';
import type { Profile } from '../../src/domain/documents';
import { formatMoney } from '../../src/domain/money';
import { applyBalanceBatch } from '../../src/domain/mutations/balanceBatch';
import {
  calendarDateSchema,
  describeSchemaError,
  penceSchema,
  timeOfDaySchema,
} from '../../src/domain/schemas';
import { buildJob, buildMessage } from '../data/builders';
import { buildRecordPayment } from '../data/mutationBuilders';
import { assignToProfile } from '../data/scenario';
import { CLEANER_PROFILE, ENGINEER_PROFILE } from '../data/testAccounts';
import {
  adminFirestore,
  deleteDocument,
  findDocuments,
  putDocument,
  readDocument,
  updateDocument,
} from '../server/emulatorAdmin';
import { sendPush } from '../server/sendPush';

const USAGE = `Usage: npm run simulate-dashboard -- <action> [options], while npm run dev is running

  list-day        [--date YYYY-MM-DD]
  offer-job       [--customer NAME] [--date YYYY-MM-DD] [--start HH:mm] [--end HH:mm] [--text DESCRIPTION]
  change-job      [--customer NAME] [--date YYYY-MM-DD] [--start HH:mm] [--end HH:mm] [--text DESCRIPTION]
  withdraw-job    [--customer NAME]
  send-reply      [--customer NAME] [--text MESSAGE]
  record-payment  [--customer NAME] [--pence AMOUNT]`;

const optionsSchema = z
  .object({
    customer: z.string(),
    date: calendarDateSchema,
    start: timeOfDaySchema,
    end: timeOfDaySchema,
    text: z.string(),
    pence: z.coerce.number().pipe(penceSchema.positive()),
  })
  .partial();

type Options = z.infer<typeof optionsSchema>;

async function findCustomer(name: string): Promise<DocumentData> {
  const customers = await findDocuments('customers', { org_id: ENGINEER_PROFILE.org_id });
  const [match, ...otherMatches] = customers.filter(customer =>
    customer.name.toLowerCase().includes(name.trim().toLowerCase()),
  );
  if (!match || otherMatches.length > 0) {
    throw new Error(`--customer "${name}" matches ${match ? 'several customers' : 'no customer'}`);
  }
  return match;
}

async function findOpenJob(customer: DocumentData): Promise<DocumentData> {
  const jobs = await findDocuments('jobs', { customer_id: customer.id });
  const job = jobs.find(({ status }) => status !== 'completed' && status !== 'declined');
  if (!job) {
    throw new Error(`Customer "${customer.name}" has no open job`);
  }
  return job;
}

async function listDay({ date = getToday() }: Options): Promise<string> {
  const jobs = await findDocuments('jobs', { assignee_id: ENGINEER_PROFILE.id, date });
  const visits = await findDocuments('visits', { owner_id: CLEANER_PROFILE.id, date });
  const lines = [...jobs, ...visits.sort((first, second) => first.seq - second.seq)].map(
    async ({ customer_id, status, seq }) => {
      const customer = await readDocument(`customers/${customer_id}`);
      const label = seq ? `visit ${seq}` : 'job';
      const balance = formatMoney(customer?.balance_pence, CLEANER_PROFILE.currency);
      return `${label.padEnd(10)}${status.padEnd(13)}${customer?.name.padEnd(20)}balance ${balance}`;
    },
  );
  return [date, ...(await Promise.all(lines))].join('\n');
}

async function offerJob(options: Options): Promise<string> {
  const customer = await findCustomer(options.customer ?? 'Joan Hartley');
  const job = buildJob({
    customer_id: customer.id,
    status: 'offered',
    date: options.date ?? getToday(),
    window_start: options.start ?? null,
    window_end: options.end ?? null,
    description: options.text ?? 'No heating since this morning. Boiler will not light.',
  });
  await putDocument('jobs', assignToProfile(job, ENGINEER_PROFILE));
  await sendPush(ENGINEER_PROFILE.id, { title: 'New job', target: { type: 'job', id: job.id } });
  return `Offered a job at ${customer.name}`;
}

async function changeJob(options: Options): Promise<string> {
  const customer = await findCustomer(options.customer ?? 'Tom Okafor');
  const job = await findOpenJob(customer);
  const fields = {
    date: options.date,
    window_start: options.start,
    window_end: options.end,
    description: options.text,
  };
  const changes = Object.entries(fields).filter(([, value]) => value !== undefined);
  if (changes.length === 0) {
    throw new Error('change-job needs --date, --start, --end or --text');
  }
  await updateDocument(`jobs/${job.id}`, Object.fromEntries(changes));
  return `Changed the job at ${customer.name}`;
}

async function withdrawJob(options: Options): Promise<string> {
  const customer = await findCustomer(options.customer ?? 'Tom Okafor');
  const job = await findOpenJob(customer);
  await deleteDocument(`jobs/${job.id}`);
  return `Withdrew the job at ${customer.name}`;
}

async function sendMessage(options: Options): Promise<string> {
  const customer = await findCustomer(options.customer ?? 'Paul Brennan');
  const message = buildMessage({
    customer_id: customer.id,
    body: options.text ?? 'Please skip us this time, we have scaffolding up.',
  });
  await putDocument('messages', assignToProfile(message, CLEANER_PROFILE));
  await sendPush(CLEANER_PROFILE.id, {
    title: 'New reply',
    target: { type: 'message', id: message.id },
  });
  return `Sent a reply from ${customer.name}`;
}

async function recordPayment(options: Options): Promise<string> {
  const customer = await findCustomer(options.customer ?? 'Graham Pike');
  const amountPence = options.pence ?? customer.balance_pence;
  if (amountPence === 0 || amountPence > customer.balance_pence) {
    throw new Error(
      `--pence must be from 1 to the balance of ${customer.balance_pence}, received ${amountPence}`,
    );
  }
  const officeProfile: Profile = { ...CLEANER_PROFILE, id: 'office' };
  await applyBalanceBatch(createAdminDatabase(adminFirestore), officeProfile, [
    buildRecordPayment({ id: customer.id }, { amount_pence: amountPence, method: 'transfer' }),
  ]);
  return `Recorded ${formatMoney(amountPence, officeProfile.currency)} from ${customer.name}`;
}

async function runAction(action: string | undefined, options: Options): Promise<string> {
  switch (action) {
    case 'list-day':
      return listDay(options);
    case 'offer-job':
      return offerJob(options);
    case 'change-job':
      return changeJob(options);
    case 'withdraw-job':
      return withdrawJob(options);
    case 'send-reply':
      return sendMessage(options);
    case 'record-payment':
      return recordPayment(options);
    default:
      throw new Error(USAGE);
  }
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: Object.fromEntries(
      Object.keys(optionsSchema.shape).map(name => [name, { type: 'string' } as const]),
    ),
  });
  console.log(await runAction(positionals[0], optionsSchema.parse(values)));
}

main().catch((error: Error) => {
  console.error(error instanceof z.ZodError ? describeSchemaError(error) : error.message);
  process.exit(1);
});
