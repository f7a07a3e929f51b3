import type { DocumentKey } from './documentKeys';
import type { AnyDocument, CollectionName, DocumentTypes } from './documents';
import type { DocumentWrite } from './documentWrites';

/** Immutable documents by collection and id. */
export type DocumentSet = { readonly [C in CollectionName]: ReadonlyMap<string, DocumentTypes[C]> };

export const EMPTY_DOCUMENT_SET: DocumentSet = {
  customers: new Map(),
  jobs: new Map(),
  photos: new Map(),
  rounds: new Map(),
  visits: new Map(),
  payments: new Map(),
  messages: new Map(),
};

export function getDocument<C extends CollectionName>(
  documents: DocumentSet,
  key: DocumentKey<C>,
): DocumentTypes[C] | undefined {
  return documents[key.collection].get(key.id);
}

/** Edits a DocumentSet copy-on-write, so that an unchanged collection keeps its identity. */
export class DocumentSetEditor {
  documents: DocumentSet;
  readonly changedKeys: DocumentKey[] = [];
  private readonly copies = new Map<CollectionName, Map<string, AnyDocument>>();

  constructor(documents: DocumentSet) {
    this.documents = documents;
  }

  setDocument(collection: CollectionName, document: AnyDocument): void {
    this.getCopy(collection).set(document.id, document);
    this.changedKeys.push({ collection, id: document.id });
  }

  deleteDocument(key: DocumentKey): void {
    if (getDocument(this.documents, key)) {
      this.getCopy(key.collection).delete(key.id);
      this.changedKeys.push(key);
    }
  }

  applyWrite(write: DocumentWrite): void {
    const document = { ...getDocument(this.documents, write), ...write.fields };
    this.setDocument(write.collection, document as AnyDocument);
  }

  private getCopy(collection: CollectionName): Map<string, AnyDocument> {
    let copy = this.copies.get(collection);
    if (!copy) {
      copy = new Map<string, AnyDocument>(this.documents[collection]);
      this.copies.set(collection, copy);
      this.documents = { ...this.documents, [collection]: copy };
    }
    return copy;
  }
}
