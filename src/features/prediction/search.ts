/** A half-open index range. */
export interface IndexRange {
  start: number
  end: number
}

/** Returns the first index in [start, end) whose value is not less than `target`, or `end`. */
export function findLowerBound<Value extends number | string>(
  sortedValues: ArrayLike<Value>,
  target: Value,
  start: number,
  end: number
): number {
  let low = start
  let high = end
  while (low < high) {
    const middle = (low + high) >>> 1
    if (sortedValues[middle]! < target) {
      low = middle + 1
    } else {
      high = middle
    }
  }
  return low
}

export function findPrefixRange(
  sortedKeys: readonly string[],
  prefix: string
): IndexRange {
  const start = findLowerBound(sortedKeys, prefix, 0, sortedKeys.length)
  const end = findLowerBound(
    sortedKeys,
    `${prefix}\uffff`,
    start,
    sortedKeys.length
  )
  return { start, end }
}

/** Returns the indices of the `limit` lowest values in `range`, lowest first, in one pass. */
export function findLowestIndices(
  values: ArrayLike<number>,
  { start, end }: IndexRange,
  limit: number
): number[] {
  const indices: number[] = []
  let threshold = Infinity
  for (let index = start; index < end; index++) {
    const value = values[index]!
    if (value >= threshold) {
      continue
    }
    let rank = Math.min(indices.length, limit - 1)
    for (; rank > 0 && values[indices[rank - 1]!]! > value; rank--) {
      indices[rank] = indices[rank - 1]!
    }
    indices[rank] = index
    if (indices.length === limit) {
      threshold = values[indices[limit - 1]!]!
    }
  }
  return indices
}
