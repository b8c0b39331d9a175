import { readFile } from 'node:fs/promises';
import { checkPack } from '../../core/stops/pack.js';
import { naming } from '../fileErrors.js';

function parse(text) {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new Error('this is not a whole pack of stop names', { cause });
  }
}

export const readPackFile = file =>
  readFile(file, 'utf8').then(parse).then(checkPack).catch(naming(file));
