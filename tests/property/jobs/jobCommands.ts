import fc from 'fast-check';
import { WORKER_ID } from '../../../dev/data/builders';
import {
  buildAcceptJob,
  buildCompleteJob,
  buildDeclineJob,
  buildStartJob,
  buildUploadPhoto,
} from '../../../dev/data/mutationBuilders';
import type { Job } from '../../../src/domain/documents';
import { anyIndex, defineCommand, pickItem } from '../simulation/command';
import type { Simulation } from '../simulation/Simulation';
import { submitAction } from '../simulation/workerCommands';

/** The office never touches this job, so in every history one job is checked exactly. */
export const UNCONTESTED_JOB_ID = 'job-0';

function pickShownJob(simulation: Simulation, statuses: Job['status'][], index: number) {
  const jobs = [...simulation.getState().documents.jobs.values()];
  return pickItem(
    jobs.filter(job => statuses.includes(job.status)),
    index,
  );
}

function answerOffer(simulation: Simulation, index: number, isDeclined: boolean) {
  const job = pickShownJob(simulation, ['offered'], index);
  if (job) {
    submitAction(simulation, [isDeclined ? buildDeclineJob(job) : buildAcceptJob(job)]);
  }
}

function startJob(simulation: Simulation, index: number) {
  const job = pickShownJob(simulation, ['accepted'], index);
  if (job) {
    submitAction(simulation, [buildStartJob(job)]);
  }
}

async function completeJob(simulation: Simulation, index: number, photoCount: number) {
  const job = pickShownJob(simulation, ['accepted', 'in_progress'], index);
  if (!job) {
    return;
  }
  const serial = simulation.takeSerial();
  const photoIds = Array.from({ length: photoCount }, () => `photo-${simulation.takeSerial()}`);
  for (const photoId of photoIds) {
    await simulation.photoFiles.savePhoto(WORKER_ID, photoId, `file:///${photoId}.jpg`);
  }
  submitAction(simulation, [
    buildCompleteJob(job, { notes: `Notes ${serial}`, completed_at: serial }),
    ...photoIds.map(photoId => buildUploadPhoto(job, photoId)),
  ]);
}

function contestJob({ server, log }: Simulation, index: number) {
  const jobs = [...server.documents.jobs.values()].filter(({ id }) => id !== UNCONTESTED_JOB_ID);
  const job = pickItem(jobs, index);
  log.contestedCustomerIds.add(job?.customer_id);
  return job;
}

function updateJob({ server, model }: Simulation, job: Job | undefined, fields: Partial<Job>) {
  if (job) {
    model.isOfficeCommit = true;
    server.updateDocument('jobs', job.id, fields);
    model.isOfficeCommit = false;
  }
}

function editAtOffice(simulation: Simulation, index: number) {
  const description = `Description ${simulation.takeSerial()}`;
  updateJob(simulation, contestJob(simulation, index), { description });
}

function setStatusAtOffice(simulation: Simulation, index: number, status: Job['status']) {
  updateJob(simulation, contestJob(simulation, index), { status });
}

function toggleAssigneeAtOffice(simulation: Simulation, index: number) {
  const job = contestJob(simulation, index);
  const assigneeId = job?.assignee_id === WORKER_ID ? 'colleague' : WORKER_ID;
  updateJob(simulation, job, { assignee_id: assigneeId });
}

function deleteAtOffice(simulation: Simulation, index: number) {
  const job = contestJob(simulation, index);
  if (job) {
    simulation.server.deleteDocument('jobs', job.id);
  }
}

export const JOB_COMMANDS = [
  defineCommand(6, answerOffer, anyIndex, fc.boolean()),
  defineCommand(6, startJob, anyIndex),
  defineCommand(8, completeJob, anyIndex, fc.nat(2)),
  defineCommand(1, editAtOffice, anyIndex),
  defineCommand(
    3,
    setStatusAtOffice,
    anyIndex,
    fc.constantFrom('offered', 'accepted', 'completed'),
  ),
  defineCommand(4, toggleAssigneeAtOffice, anyIndex),
  defineCommand(1, deleteAtOffice, anyIndex),
];
