/**
 * A card takes one open request at a time: one that is unanswered, or paid and still
 * to be loaded. One that is being refunded or reviewed no longer holds the card.
 */
export const holdsCard = ({ status, stage }) =>
  status === 'SENT' || ['READY', 'UNCONFIRMED'].includes(stage);
