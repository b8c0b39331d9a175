import { readCard } from '../../core/card/index.js';

/**
 * Waits for a card, reads it on from its saved history, and saves the result.
 * A read that fails part-way saves nothing.
 *
 * `whileHeld(transceive, result)` runs once the read is saved, while the card
 * is still connected. If it rejects, so does the scan, and the read stays saved.
 */
export function scanCard(
  { withCard, loadKnown, save },
  { onBalance, whileHeld, cardTypes, signal, prompt, presented } = {},
) {
  async function readAndSave(transceive) {
    const result = await readCard(transceive, {
      known: loadKnown,
      onBalance,
      cardTypes,
    });
    await save(result);
    await whileHeld?.(transceive, result);
    return result;
  }
  return withCard(readAndSave, { signal, prompt, presented });
}
