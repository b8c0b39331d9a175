import { journeysOf } from './journeys.js';

function withHoles(rows, holes, isNewer) {
  const list = [];
  let next = 0;
  for (const row of rows) {
    while (next < holes.length && isNewer(holes[next], row)) {
      list.push(holes[next++]);
    }
    list.push(row);
  }
  return list.concat(holes.slice(next));
}

/** Transactions with the holes between them, newest first. */
export const transactionRows = ({ txns, holes }) =>
  withHoles(txns, holes, (hole, txn) => hole.seq >= txn.seq);

/**
 * Journeys with the holes between them, newest first. The ride log reaches
 * further back than the money log, so here a hole leaves out the fares on show.
 */
export function journeyRows(history) {
  const holes = history.holes
    .filter(
      ({ spent, fares, recharged }) => spent > fares || spent + recharged === 0,
    )
    .map(hole => ({ ...hole, spent: hole.spent - hole.fares, fares: 0 }));
  return withHoles(
    journeysOf(history),
    holes,
    (hole, journey) => hole.from !== null && hole.from >= journey.at,
  );
}
