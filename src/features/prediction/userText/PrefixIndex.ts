import { findLowerBound, findPrefixRange } from '../search'

/** A collection sorted by search key. Several items may have the same key. */
export class PrefixIndex<Item extends { readonly searchKey: string }> {
  private readonly searchKeys: string[] = []
  private readonly items: Item[] = []

  addItem(item: Item): void {
    const index = this.findFirstIndex(item)
    this.searchKeys.splice(index, 0, item.searchKey)
    this.items.splice(index, 0, item)
  }

  removeItem(item: Item): void {
    const index = this.items.indexOf(item, this.findFirstIndex(item))
    if (index >= 0) {
      this.searchKeys.splice(index, 1)
      this.items.splice(index, 1)
    }
  }

  findItems(prefix: string): Item[] {
    const { start, end } = findPrefixRange(this.searchKeys, prefix)
    return this.items.slice(start, end)
  }

  private findFirstIndex(item: Item): number {
    return findLowerBound(
      this.searchKeys,
      item.searchKey,
      0,
      this.searchKeys.length
    )
  }
}
