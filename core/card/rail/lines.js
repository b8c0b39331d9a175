const numbered = (city, count, ko, en) =>
  Array.from({ length: count }, (_, index) => [
    `${city}${index + 1}`,
    { ko: `${ko}${index + 1}호선`, en: `${en}Line ${index + 1}` },
  ]);

/** Line id → `{ko, en}`. The app keeps each line's colour under the same id. */
export const LINES = {
  ...Object.fromEntries([
    ...numbered('seoul', 9, '', ''),
    ...numbered('busan', 2, '부산 ', 'Busan '),
    ...numbered('daegu', 3, '대구 ', 'Daegu '),
  ]),
  airport: { ko: '공항철도', en: 'Airport Railroad' },
  bundang: { ko: '수인분당선', en: 'Suin-Bundang Line' },
  gtxA: { ko: 'GTX-A', en: 'GTX-A' },
  korail: { ko: '코레일', en: 'Korail' },
  shinbundang: { ko: '신분당선', en: 'Shinbundang Line' },
};
