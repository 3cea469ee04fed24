import { PAGE_SIZE } from '../functions/common/limits';

/**
 * The state of a list that one listener feeds with its first `rowLimit` rows. Unlike separately
 * fetched pages, it cannot develop a gap or keep a deleted row. `rows` is null until loaded.
 */
export function createPagedList(rows = null) {
  return { rows, rowLimit: PAGE_SIZE, isLoadingMore: false, failure: null };
}

export function receiveRows(list, rows) {
  list.rows = rows;
  list.isLoadingMore = false;
  list.failure = null;
}

export function receiveFailure(list, failure) {
  list.isLoadingMore = false;
  list.failure = failure;
}

/** A new limit reads all rows again. Doubling it keeps the total reads linear in the rows shown. */
export function requestMoreRows(list) {
  if (list.rows?.length === list.rowLimit) {
    list.rowLimit *= 2;
    list.isLoadingMore = true;
  }
}
