/** One list of two, each keeping its own order. `comesFirst(other, item)` need not be a total order. */
export function interleave(items, others, comesFirst) {
  const list = [];
  let next = 0;
  for (const item of items) {
    while (next < others.length && comesFirst(others[next], item)) {
      list.push(others[next++]);
    }
    list.push(item);
  }
  return list.concat(others.slice(next));
}
