import { parseWords } from '../rules/typed.js';

const NICKNAME_LIMIT = 20;

/** Null when there is none. One that is too long is refused, never cut. */
export const parseNickname = input => parseWords(input, NICKNAME_LIMIT);
