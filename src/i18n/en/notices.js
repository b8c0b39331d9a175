export default {
  title: 'Open-source notices',
  intro: 'This app is built with the following open-source software.',
  noText: 'This package names its licence, and does not include its text.',
};
