import en from './en.js';
import ko from './ko.js';

export default { ko, en };
