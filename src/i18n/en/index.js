export { default as rules } from '../../../core/text/en.js';
export { default as cards } from './cards';
export { default as common } from './common';
export { default as home } from './home';
export { default as onboarding } from './onboarding';
export { default as scan } from './scan';
