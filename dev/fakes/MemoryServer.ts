import pLimit from 'p-limit';
import type { DocumentKey } from '../../src/domain/documentKeys';
import type {
  AnyDocument,
  CollectionName,
  DocumentTypes,
  Profile,
} from '../../src/domain/documents';
import { DocumentSetEditor, EMPTY_DOCUMENT_SET, getDocument } from '../../src/domain/documentSet';
import type { AdminDatabase } from '../../src/domain/mutations/balanceBatch';
import {
  getWrites,
  type MutationPlan,
  type PlanComputation,
} from '../../src/domain/mutations/plan';
import type { ServerRead } from '../../src/domain/serverData';
import type { Unsubscribe } from '../../src/services/backend';
import { listScenarioDocuments, type Scenario } from '../data/scenario';

/** An in-memory database for stories, screen tests and the benchmark. It enforces no rules. */
export class MemoryServer implements AdminDatabase {
  documents = EMPTY_DOCUMENT_SET;
  readonly profiles = new Map<string, Profile>();
  /** By `<uid>/<installation id>`. */
  readonly pushTokens = new Map<string, string>();
  private readonly listeners = new Set<() => void>();
  private readonly runInOrder = pLimit(1);
  private lastCommitTime = 0;

  addScenario(scenario: Scenario): void {
    this.profiles.set(scenario.profile.id, scenario.profile);
    this.commitEdits(editor =>
      listScenarioDocuments(scenario).forEach(({ collection, document }) =>
        editor.setDocument(collection, document),
      ),
    );
  }

  putDocument<C extends CollectionName>(collection: C, document: DocumentTypes[C]): void {
    this.commitEdits(editor => editor.setDocument(collection, document));
  }

  updateDocument<C extends CollectionName>(
    collection: C,
    id: string,
    fields: Partial<DocumentTypes[C]>,
  ): void {
    const document = getDocument(this.documents, { collection, id });
    if (!document) {
      throw new Error(`${collection}/${id} does not exist`);
    }
    this.putDocument(collection, { ...document, ...fields });
  }

  deleteDocument(collection: CollectionName, id: string): void {
    this.commitEdits(editor => editor.deleteDocument({ collection, id }));
  }

  subscribeToCommits(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  commitPlan(computePlan: PlanComputation): Promise<MutationPlan> {
    return this.runInOrder(() => this.runTransaction(computePlan));
  }

  async readDocuments(keys: DocumentKey[]): Promise<ServerRead[]> {
    return keys.map(key => ({ key, document: getDocument(this.documents, key) ?? null }));
  }

  private async runTransaction(computePlan: PlanComputation): Promise<MutationPlan> {
    const { documents } = this;
    const plan = await computePlan(async key => getDocument(documents, key));
    if (documents !== this.documents) {
      return this.runTransaction(computePlan);
    }
    this.commitEdits(editor => getWrites(plan).forEach(write => editor.applyWrite(write)));
    return plan;
  }

  private commitEdits(applyEdits: (editor: DocumentSetEditor) => void): void {
    const editor = new DocumentSetEditor(this.documents);
    applyEdits(editor);
    this.lastCommitTime = Math.max(this.lastCommitTime + 1, Date.now());
    for (const key of [...editor.changedKeys]) {
      const document: AnyDocument | undefined = getDocument(editor.documents, key);
      if (document) {
        editor.setDocument(key.collection, { ...document, updated_at: this.lastCommitTime });
      }
    }
    this.documents = editor.documents;
    this.listeners.forEach(listener => listener());
  }
}
