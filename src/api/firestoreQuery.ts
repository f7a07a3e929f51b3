import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  Timestamp,
  where,
  type Firestore,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import { getCollectionPath, getOwnershipFields } from '../domain/documentKeys';
import type { Profile } from '../domain/documents';
import type { DocumentQuery, QueryFilter } from '../domain/queries';

function buildConstraint({ field, operator, value }: QueryFilter): QueryConstraint {
  return operator === 'since'
    ? where(field, '>=', Timestamp.fromMillis(value))
    : where(field, operator, value);
}

/** The emulator does not enforce composite indexes: keep firestore.indexes.json in step. */
export function buildFirestoreQuery(
  firestore: Firestore,
  profile: Profile,
  source: Omit<DocumentQuery, 'key'>,
): Query {
  const ownershipFields = Object.entries(getOwnershipFields(source.collection, profile));
  const constraints = [
    ...ownershipFields.map(([field, value]) => where(field, '==', value)),
    ...source.filters.map(buildConstraint),
  ];
  if (source.documentId) {
    // With `==` Firestore checks the rules as for a `get`, which they deny on a missing document.
    constraints.push(
      where(documentId(), '>=', source.documentId),
      where(documentId(), '<=', source.documentId),
    );
  }
  if (source.latest) {
    constraints.push(orderBy(source.latest.field, 'desc'), limit(source.latest.count));
  }
  return query(collection(firestore, getCollectionPath(source)), ...constraints);
}
