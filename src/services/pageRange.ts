/** One page of a list that is read newest first. */
export interface PageRange<Item> {
  /** The last item of the previous page. */
  after?: Item;
  size: number;
  timeoutMs?: number;
}
