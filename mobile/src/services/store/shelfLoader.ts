import { Shelf, type PageText } from './shelf';

/** Parses one kind's stored pages into a `Shelf`, in one step or in several. */
export class ShelfLoader {
  private readonly shelf = new Shelf();
  private parsedCount = 0;

  /** `pages` must be in ascending order of `number`. */
  constructor(readonly pages: readonly PageText[]) {}

  get isComplete(): boolean {
    return this.parsedCount === this.pages.length;
  }

  parsePages(maxCount: number): void {
    for (const page of this.pages.slice(this.parsedCount, this.parsedCount + maxCount)) {
      this.shelf.loadPage(page);
      this.parsedCount++;
    }
  }

  /** Parses all remaining pages. */
  loadShelf(): Shelf {
    this.parsePages(this.pages.length);
    return this.shelf;
  }
}
