import type { DocumentKey } from '../domain/documentKeys';
import { COLLECTION_NAMES } from '../domain/documents';
import type { DocumentSet } from '../domain/documentSet';
import type { JobDraft, LocalRecordKind } from '../domain/localRecords';
import { getMutationKeys } from '../domain/mutations/mutationKeys';
import { getOriginalVisitId } from '../domain/mutations/visitPlans';
import { getOutboxPhotoIds, type OutboxItem } from '../domain/outbox';
import { runQuery, type DocumentQuery } from '../domain/queries';
import type { AccountState } from '../store/accountStore';

/** An uploaded photo's file is kept this long, so that a recent job still shows it offline. */
const PHOTO_FILE_RETENTION_MS = 2 * 24 * 60 * 60 * 1000;

/** Cached documents that no query, outbox item or local record needs. */
export function findUnusedDocuments(
  documents: DocumentSet,
  queries: DocumentQuery[],
  { outbox, records }: AccountState,
): DocumentKey[] {
  const usedIds = new Set([
    ...queries.flatMap(query => runQuery(documents, query)).map(document => document.id),
    ...outbox.flatMap(getMutationKeys).map(key => key.id),
    ...outbox.map(item => item.payload.customer_id),
    ...[...records.jobDrafts].flatMap(([jobId, draft]) => [jobId, draft.customer_id]),
  ]);
  documents.jobs.forEach(job => usedIds.has(job.id) && usedIds.add(job.customer_id));
  documents.photos.forEach(photo => usedIds.has(photo.job_id) && usedIds.add(photo.id));

  return COLLECTION_NAMES.flatMap(collection =>
    Array.from(documents[collection].keys())
      .filter(id => !usedIds.has(id))
      .map(id => ({ collection, id })),
  );
}

/** True between storing a completion and deleting its draft, also if the app stopped there. */
export function isDraftSubmitted(
  jobId: string,
  draft: JobDraft,
  outbox: readonly OutboxItem[],
): boolean {
  const photoIds = getOutboxPhotoIds(outbox);
  return (
    draft.photos.every(photo => photoIds.includes(photo.id)) &&
    outbox.some(
      ({ kind, payload }) =>
        kind === 'completeJob' && payload.job_id === jobId && payload.notes === draft.notes.trim(),
    )
  );
}

/** Local records whose content is in the outbox or on the server, or whose day has passed. */
export function findObsoleteRecords({
  records,
  documents,
  outbox,
  today,
}: AccountState): [LocalRecordKind, string[]][] {
  const outboxDocumentIds = new Set(outbox.flatMap(getMutationKeys).map(key => key.id));
  const submittedJobIds = [...records.jobDrafts]
    .filter(([jobId, draft]) => isDraftSubmitted(jobId, draft, outbox))
    .map(([jobId]) => jobId);
  const doneVisitIds = [...documents.visits.values()]
    .filter(visit => visit.status === 'done' && !outboxDocumentIds.has(visit.id))
    .map(getOriginalVisitId)
    .filter(id => records.visitDrafts.has(id));
  const recordedPaymentIds = [...records.cardAttempts.keys()].filter(
    id => documents.payments.has(id) || outboxDocumentIds.has(id),
  );
  return [
    ['jobDrafts', submittedJobIds],
    ['visitDrafts', doneVisitIds],
    ['cardAttempts', recordedPaymentIds],
    ['runPositions', [...records.runPositions.keys()].filter(date => date < today)],
  ];
}

/** The photos whose files must stay on the phone. */
export function getUsedPhotoIds({ records, outbox, documents }: AccountState): Set<string> {
  const recentPhotos = [...documents.photos.values()].filter(
    photo => Date.now() - photo.taken_at < PHOTO_FILE_RETENTION_MS,
  );
  const draftPhotos = [...records.jobDrafts.values()].flatMap(draft => draft.photos);
  return new Set([
    ...getOutboxPhotoIds(outbox),
    ...[...draftPhotos, ...recentPhotos].map(photo => photo.id),
  ]);
}
