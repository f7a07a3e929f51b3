import assert from 'node:assert/strict';
import type { Job } from '../../../src/domain/documents';
import type { DocumentSet } from '../../../src/domain/documentSet';
import type { Mutation } from '../../../src/domain/mutations/mutation';
import type { AccountState } from '../../../src/store/accountStore';
import type { Model, Simulation } from '../simulation/Simulation';

const NEXT_STATUSES = {
  offered: ['accepted', 'declined'],
  accepted: ['in_progress'],
  in_progress: ['completed'],
  declined: [],
  completed: [],
};

function isReflectedIn(job: Job, { kind, payload }: Mutation) {
  switch (kind) {
    case 'acceptJob':
      return ['accepted', 'in_progress', 'completed'].includes(job.status);
    case 'startJob':
      return ['in_progress', 'completed'].includes(job.status);
    case 'declineJob':
      return job.status === 'declined';
    case 'completeJob':
      return job.status === 'completed' && job.notes === payload.notes;
    default:
      return false;
  }
}

/** The phone moves a job forwards only, and a photo counts once its file is stored. */
export class JobModel implements Model {
  /** The office may set any status. */
  isOfficeCommit = false;
  /** Every version of every job that the server has held. */
  private readonly jobVersions: Job[] = [];

  constructor(private readonly simulation: Simulation) {}

  isApplied(mutation: Mutation) {
    const { server, mediaStore } = this.simulation;
    if (mutation.kind === 'uploadPhoto') {
      const photo = server.documents.photos.get(mutation.payload.photo.id);
      return Boolean(photo?.uploaded) && mediaStore.uriByKey.has(photo.storage_key);
    }
    return this.jobVersions.some(
      job => job.id === mutation.payload.job_id && isReflectedIn(job, mutation),
    );
  }

  checkCommit(before: DocumentSet, after: DocumentSet) {
    for (const job of after.jobs.values()) {
      const previousJob = before.jobs.get(job.id);
      if (previousJob && job !== previousJob) {
        this.jobVersions.push(job);
        assert(
          this.isOfficeCommit || NEXT_STATUSES[previousJob.status].includes(job.status),
          `The phone moved ${job.id} from ${previousJob.status} to ${job.status}`,
        );
      }
    }
  }

  checkPhoneState({ documents }: AccountState) {
    for (const mutation of this.simulation.log.getUncontestedMutations()) {
      const job = documents.jobs.get(mutation.payload.job_id);
      assert(
        !job || mutation.kind === 'uploadPhoto' || isReflectedIn(job, mutation),
        `The phone shows ${job?.id} as ${job?.status} after a confirmed ${mutation.kind}`,
      );
    }
  }
}
