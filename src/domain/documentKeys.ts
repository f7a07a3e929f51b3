import type { CollectionName, Profile } from './documents';

export interface DocumentKey<C extends CollectionName = CollectionName> {
  collection: C;
  id: string;
  /** The parent job. Present only on a key of the photos subcollection. */
  jobId?: string;
}

export function getCollectionPath({ collection, jobId }: Omit<DocumentKey, 'id'>): string {
  return jobId ? `jobs/${jobId}/${collection}` : collection;
}

export function getDocumentPath(key: DocumentKey): string {
  return `${getCollectionPath(key)}/${key.id}`;
}

/** The field values that make a document readable by `profile`. Mirrors firestore.rules. */
export function getOwnershipFields(
  collection: CollectionName,
  profile: Profile,
): Record<string, string> {
  switch (collection) {
    case 'customers':
    case 'payments':
      return { org_id: profile.org_id };
    case 'jobs':
      return { org_id: profile.org_id, assignee_id: profile.id };
    case 'rounds':
    case 'visits':
    case 'messages':
      return { org_id: profile.org_id, owner_id: profile.id };
    case 'photos':
      return {};
  }
}

export function isReadableBy(
  profile: Profile,
  collection: CollectionName,
  data: Record<string, unknown>,
): boolean {
  const ownershipFields = getOwnershipFields(collection, profile);
  return Object.entries(ownershipFields).every(([field, value]) => data[field] === value);
}
