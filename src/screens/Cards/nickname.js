import { parseWords } from '../../../core/rules/index.js';

export const parseNickname = input => parseWords(input, 20);
