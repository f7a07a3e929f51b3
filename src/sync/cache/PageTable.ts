import type { CollectionName } from '../../domain/documents';

export interface Page {
  storageKey: string;
  collection: CollectionName;
  ids: Set<string>;
}

/** Keeps each stored value far below Android's 2 MB cursor window, and each rewrite small. */
const PAGE_SIZE = 100;

/** Assigns the documents of one collection to pages of at most PAGE_SIZE. */
export class PageTable {
  private readonly pageByIndex = new Map<number, Page>();
  private readonly pageById = new Map<string, Page>();
  private firstOpenIndex = 0;

  constructor(private readonly collection: CollectionName) {}

  getPage(index: number): Page {
    const { collection } = this;
    const page = this.pageByIndex.get(index) ?? {
      storageKey: `cache/${collection}/${index}`,
      collection,
      ids: new Set<string>(),
    };
    this.pageByIndex.set(index, page);
    return page;
  }

  addId(page: Page, id: string): Page {
    page.ids.add(id);
    this.pageById.set(id, page);
    return page;
  }

  /** Returns the page that holds `id`, assigning one if needed. */
  assignId(id: string): Page {
    return this.pageById.get(id) ?? this.addId(this.findOpenPage(), id);
  }

  /** Returns the page that held `id`. */
  removeId(id: string): Page {
    const page = this.assignId(id);
    page.ids.delete(id);
    this.pageById.delete(id);
    this.firstOpenIndex = 0;
    return page;
  }

  private findOpenPage(): Page {
    while (this.getPage(this.firstOpenIndex).ids.size >= PAGE_SIZE) {
      this.firstOpenIndex += 1;
    }
    return this.getPage(this.firstOpenIndex);
  }
}
