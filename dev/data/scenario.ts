import {
  COLLECTION_NAMES,
  type AnyDocument,
  type CollectionName,
  type DocumentTypes,
  type Profile,
} from '../../src/domain/documents';
import { ORG_ID, WORKER_ID } from './builders';

/** One account and the server's documents for it. */
export type Scenario = { profile: Profile } & { [C in CollectionName]?: DocumentTypes[C][] };

/** Replaces the builders' default organisation and worker ids with those of `profile`. */
export function assignToProfile<T extends AnyDocument>(document: T, profile: Profile): T {
  const replacements = new Map<unknown, string>([
    [ORG_ID, profile.org_id],
    [WORKER_ID, profile.id],
  ]);
  const fields = Object.entries(document).map(([field, value]) => [
    field,
    replacements.get(value) ?? value,
  ]);
  return Object.fromEntries(fields);
}

export function listScenarioDocuments(
  scenario: Scenario,
): { collection: CollectionName; document: AnyDocument }[] {
  return COLLECTION_NAMES.flatMap(collection =>
    (scenario[collection] ?? []).map(document => ({
      collection,
      document: assignToProfile(document, scenario.profile),
    })),
  );
}
