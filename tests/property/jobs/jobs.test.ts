import { buildCustomer, buildJob, buildProfile } from '../../../dev/data/builders';
import { checkHistories, PROPERTY_TIMEOUT_MS } from '../simulation/checkHistories';
import { Simulation } from '../simulation/Simulation';
import { JOB_COMMANDS, UNCONTESTED_JOB_ID } from './jobCommands';
import { JobModel } from './JobModel';

const jobs = [
  buildJob({ id: UNCONTESTED_JOB_ID, customer_id: 'customer-0', status: 'offered' }),
  buildJob({ id: 'job-1', customer_id: 'customer-1', status: 'offered' }),
  buildJob({ id: 'job-2', customer_id: 'customer-2', status: 'accepted' }),
];

const customers = jobs.map(job => buildCustomer({ id: job.customer_id }));

function createSimulation() {
  const scenario = { profile: buildProfile({ role: 'dispatched' }), customers, jobs };
  return new Simulation(scenario, simulation => new JobModel(simulation));
}

test(
  'no history of faults loses a job’s status, notes or photos',
  () => checkHistories(createSimulation, JOB_COMMANDS),
  PROPERTY_TIMEOUT_MS,
);
