export default {
  open: 'Choose from contacts',
  title: 'Contacts',
  search: 'Search by name or number',
  searchExample: 'Mina, ㄱㅁㅅ, 1234',
  clear: 'Clear the search',
  recent: 'Recent',
  all: 'All contacts',
  savedAs: 'In your contacts: {{name}}',
  denied: 'Access to contacts is off, so type the number.',
  noTexts: 'Not a mobile',
  labels: { mobile: 'Mobile', home: 'Home', work: 'Work', other: 'Other' },
  none: {
    title: 'No contacts on this phone',
    message: 'Type the whole mobile number above to use it.',
  },
  noMatch: {
    title: 'No one matches',
    message: 'Check the spelling, or type the whole mobile number.',
  },
  failed: {
    title: 'Contacts could not be read',
    message: 'Try again, or type the whole mobile number above.',
  },
};
