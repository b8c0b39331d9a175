import * as s from '../http/schemas.js';

export const attemptSchema = s.object({
  id: s.id,
  terminal: s.string,
  startedAt: s.instant,
  challenge: s.orNull(s.string),
});

/** `challenge` is the card command that settles the attempt, while it is open. */
export const presentAttempt = attempt =>
  attempt
    ? {
        id: attempt.id,
        terminal: attempt.terminal,
        startedAt: new Date(attempt.createdAt),
        challenge: attempt.challenge,
      }
    : null;
