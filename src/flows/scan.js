import { readCard } from '../../core/card/index.js';

/**
 * Waits for a card, reads it on from its saved history, and saves the result.
 * A read that fails part-way saves nothing. `readerOptions()` is asked once the
 * card has arrived, and `exclusively` keeps other changes out until it is saved.
 *
 * `whileHeld(transceive, result)` runs once the read is saved, while the card
 * is still connected. If it rejects, so does the scan, and the read stays saved.
 */
export function scanCard(
  { withCard, loadKnown, save, readerOptions, exclusively = work => work() },
  { onBalance, whileHeld, signal, prompt, presented } = {},
) {
  async function readAndSave(transceive) {
    const result = await readCard(transceive, {
      ...readerOptions?.(),
      known: loadKnown,
      onBalance,
    });
    await save(result);
    return result;
  }
  async function onCard(transceive) {
    const result = await exclusively(() => readAndSave(transceive));
    await whileHeld?.(transceive, result);
    return result;
  }
  return withCard(onCard, { signal, prompt, presented });
}
