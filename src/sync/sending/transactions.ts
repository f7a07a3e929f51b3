import type { Visit } from '../../domain/documents';
import { planJobMutation } from '../../domain/mutations/jobPlans';
import { planMessageRead } from '../../domain/mutations/messagePlans';
import type { JobMutation, PayloadOf } from '../../domain/mutations/mutation';
import { getWrites, planWrites, type MutationPlan } from '../../domain/mutations/plan';
import { getNextSeq, planMove, planSkip } from '../../domain/mutations/visitPlans';
import { buildDayVisitsQuery } from '../../domain/queries';
import type { AccountApi } from '../../services/backend';

/** Commits one status transition at a time, as the rules require. */
export async function commitJobMutation(
  api: AccountApi,
  mutation: JobMutation,
): Promise<MutationPlan> {
  let hasFurtherTransitions = false;
  const committedPlan = await api.commitPlan(async read => {
    const job = await read({ collection: 'jobs', id: mutation.payload.job_id });
    const plan = planJobMutation(job, mutation);
    const [nextTransition, ...furtherTransitions] = getWrites(plan);
    hasFurtherTransitions = furtherTransitions.length > 0;
    return nextTransition ? planWrites(nextTransition) : plan;
  });
  return committedPlan.outcome === 'write' && hasFurtherTransitions
    ? commitJobMutation(api, mutation)
    : committedPlan;
}

export function commitSkip(
  api: AccountApi,
  payload: PayloadOf<'skipVisit'>,
): Promise<MutationPlan> {
  return api.commitPlan(async read =>
    planSkip(await read({ collection: 'visits', id: payload.visit_id }), payload),
  );
}

export function commitMessageRead(
  api: AccountApi,
  payload: PayloadOf<'markMessageRead'>,
): Promise<MutationPlan> {
  return api.commitPlan(async read =>
    planMessageRead(await read({ collection: 'messages', id: payload.message_id })),
  );
}

/** Moves visits to the end of `date` in the order of `payloads`, one transaction each. */
export async function commitMoves(
  api: AccountApi,
  date: string,
  payloads: PayloadOf<'moveVisit'>[],
): Promise<MutationPlan[]> {
  // Copies from an earlier attempt are left out, so that a resend assigns the same seq values.
  const copyIds = new Set(payloads.map(payload => payload.copy_id));
  const dayVisits = (await api.fetchQuery(buildDayVisitsQuery(date))) as Visit[];
  const firstSeq = getNextSeq(dayVisits.filter(visit => !copyIds.has(visit.id)));

  return Promise.all(
    payloads.map((payload, index) =>
      api.commitPlan(async read => {
        const visit = await read({ collection: 'visits', id: payload.visit_id });
        return planMove(visit, { ...payload, seq: firstSeq + index });
      }),
    ),
  );
}
