export {
  cardFromImage,
  createSimulatedCard,
  imageOf,
  isWriteCommand,
  restoreCard,
} from './card.js';
export { parseCardImage } from './image.js';
export { SIMULATED_TYPES } from './profiles.js';
