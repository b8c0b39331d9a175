import { toHex } from '../../core/card/bytes';

const COMMAND_MS = 8;

/**
 * The phone's NFC field, which holds one card at a time. A card stays until the
 * app has finished with it, or for a moment if the app takes no notice.
 */
export function createAntenna({ onChange }) {
  let inField = null;

  function hold(card, { pull, stayMs, onCommand }) {
    inField?.leave();
    const link = card.enterField(pull);
    const left = Promise.withResolvers();
    const timer = setTimeout(() => tap.leave(), stayMs);
    const tap = {
      isClaimed: false,
      isAnnounced: false,
      claim() {
        tap.isClaimed = true;
        clearTimeout(timer);
        onChange({ tap: 'talking' });
      },
      async transceive(bytes) {
        await new Promise(resolve => setTimeout(resolve, COMMAND_MS));
        return link.transceive([...bytes]).finally(onCommand);
      },
      leave() {
        if (inField === tap) {
          inField = null;
          clearTimeout(timer);
          link.leave();
          onChange({ tap: null });
          left.resolve(link.commands.map(toHex));
        }
      },
    };
    inField = tap;
    onChange({ tap: 'held' });
    return left.promise;
  }

  return {
    /** Resolves, once the card has left, with the commands sent to it. */
    hold,
    unclaimedCard: () => (inField?.isClaimed === false ? inField : null),
    clear: () => inField?.leave(),
  };
}
