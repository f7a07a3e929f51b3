import { indexes } from '../firestore.indexes.json';
import { getOwnershipFields } from '../src/domain/documentKeys';
import { APP_QUERIES } from './support/appQueries';

// The emulator runs any query, but production refuses one whose composite index is missing.

/** Null for a query of equality filters alone, which Firestore serves from single-field indexes. */
function getRequiredIndex({ profile, query }) {
  const isEquality = ({ operator }) => operator === '==' || operator === 'in';
  const equalityFields = [
    ...Object.keys(getOwnershipFields(query.collection, profile)),
    ...query.filters.filter(isEquality).map(filter => filter.field),
  ];
  const rangeFields = query.filters
    .filter(filter => !isEquality(filter))
    .map(filter => filter.field);
  if (rangeFields.length === 0 && !query.latest) {
    return null;
  }
  const ascendingFields = [...new Set([...equalityFields, ...rangeFields])];
  const fields = ascendingFields.map(fieldPath => ({ fieldPath, order: 'ASCENDING' }));
  if (query.latest) {
    fields.push({ fieldPath: query.latest.field, order: 'DESCENDING' });
  }
  return { collectionGroup: query.collection, queryScope: 'COLLECTION', fields };
}

const indexedQueries = APP_QUERIES.filter(getRequiredIndex);

test.each(indexedQueries)('declares the composite index of $query.key', appQuery => {
  expect(indexes).toContainEqual(getRequiredIndex(appQuery));
});

test('declares no index that no query needs', () => {
  expect(indexedQueries.map(getRequiredIndex)).toEqual(expect.arrayContaining(indexes));
});
