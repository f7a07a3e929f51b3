import isDeepEqual from 'fast-deep-equal';
import type { Profile } from '../../domain/documents';
import {
  DocumentSetEditor,
  EMPTY_DOCUMENT_SET,
  getDocument,
  type DocumentSet,
} from '../../domain/documentSet';
import { getReplayWrites } from '../../domain/mutations/replay';
import type { OutboxItem } from '../../domain/outbox';

/** Replays the outbox over the cache, reusing as much of the previous result as it can. */
export class OutboxReplay {
  private cachedDocuments = EMPTY_DOCUMENT_SET;
  private replayedItems: OutboxItem[] = [];
  private result = EMPTY_DOCUMENT_SET;

  constructor(private readonly profile: Profile) {}

  getDocuments(cachedDocuments: DocumentSet, outbox: readonly OutboxItem[]): DocumentSet {
    const items = outbox.filter(item => item.status !== 'failed');
    const isAppendOnly =
      cachedDocuments === this.cachedDocuments &&
      this.replayedItems.every((item, index) => item.payload === items[index]?.payload);

    this.result = isAppendOnly
      ? this.replayItems(this.result, items.slice(this.replayedItems.length))
      : this.replayItems(cachedDocuments, items);
    this.cachedDocuments = cachedDocuments;
    this.replayedItems = items;
    return this.result;
  }

  private replayItems(documents: DocumentSet, items: OutboxItem[]): DocumentSet {
    const editor = new DocumentSetEditor(documents);
    for (const item of items) {
      for (const write of getReplayWrites(editor.documents, item, this.profile)) {
        editor.applyWrite(write);
      }
    }
    // A document that keeps its identity does not render its row again.
    for (const key of [...editor.changedKeys]) {
      const previousDocument = getDocument(this.result, key);
      if (previousDocument && isDeepEqual(previousDocument, getDocument(editor.documents, key))) {
        editor.setDocument(key.collection, previousDocument);
      }
    }
    return editor.documents;
  }
}
