import { interleave } from './interleave.js';
import { journeysOf } from './journeys.js';

/** Transactions with the holes between them, newest first. */
export const transactionRows = ({ txns, holes }) =>
  interleave(txns, holes, (hole, txn) => hole.seq >= txn.seq);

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
  return interleave(
    journeysOf(history),
    holes,
    (hole, journey) => hole.from !== null && hole.from >= journey.at,
  );
}
