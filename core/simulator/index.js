export {
  cardFromImage,
  createSimulatedCard,
  imageOf,
  isWriteCommand,
  restoreCard,
} from './card.js';
export { MAX_IMAGE_LENGTH, parseCardImage } from './image.js';
export { SIMULATED_TYPES } from './profiles.js';
