const contact = (name, numbers) => ({
  id: name,
  name,
  numbers: Object.entries(numbers).map(([label, number]) => ({
    label,
    number,
  })),
});

export const SAMPLE_CONTACTS = [
  contact('엄마', { mobile: '010-5550-0002' }),
  contact('아빠', { mobile: '010-5550-0003', work: '010-5550-0013' }),
  contact('할머니', { mobile: '010-5550-0004', home: '02-555-0104' }),
  contact('동생', { mobile: '+82 10 5550 0005' }),
  contact('Roommate', { mobile: '01055500006' }),
];
