const rows = mode => (codes, ko, en, region) => ({
  mode,
  codes,
  ko,
  en,
  region,
});
const rail = rows('SUBWAY');
const bus = rows('BUS');
const other = rows('OTHER');

export const BUSAN_METRO = 870;
export const DAEGU_METRO = 872;

// The first row that holds a code wins, so single codes come before their range.
const OPERATORS = [
  rail('200', '도시철도', 'Urban rail'),
  rail('201 203', '서울교통공사', 'Seoul Metro'),
  rail('202', '코레일', 'Korail'),
  rail('204', '인천 지하철', 'Incheon Subway'),
  rail('205', '서울 9호선', 'Seoul Line 9'),
  rail('206 207 440 699', '공항철도', 'Airport Railroad'),
  rail('208-210', '신분당선', 'Shinbundang Line'),
  rail('231 851', '용인 경전철', 'Yongin EverLine'),
  rail('232', '의정부 경전철', 'Uijeongbu Light Rail'),
  rail('235', '우이신설선', 'Ui-Sinseol Line'),
  rail('237', '신림선', 'Sillim Line'),
  rail('290', 'GTX-A', 'GTX-A'),
  rail('850', '경전철', 'Light rail'),
  rail('853', '대전 도시철도', 'Daejeon Metro'),
  rail('870', '부산 도시철도', 'Busan Metro'),
  rail('691 871', '광주 도시철도', 'Gwangju Metro'),
  rail('872', '대구 도시철도', 'Daegu Metro'),
  other('300-303 321', '택시', 'Taxi'),
  other('800-802', '통행료·주차장', 'Toll or car park'),
  bus('105 151', '서울 마을버스', 'Seoul village bus', 'seoul'),
  bus('110 115', '서울 간선버스', 'Seoul trunk bus', 'seoul'),
  bus('120-122', '서울 지선버스', 'Seoul branch bus', 'seoul'),
  bus('130', '서울 광역버스', 'Seoul metropolitan bus', 'seoul'),
  bus('131', '서울 심야버스', 'Seoul night bus', 'seoul'),
  bus('100-152', '서울 버스', 'Seoul bus', 'seoul'),
  bus('400-496', '인천 버스', 'Incheon bus', 'incheon'),
  bus('500-599', '경기 버스', 'Gyeonggi bus', 'gyeonggi'),
  bus('601-618', '부산 버스', 'Busan bus', 'busan'),
  bus('621-626', '울산 버스', 'Ulsan bus', 'ulsan'),
  bus('627-650', '경남 버스', 'South Gyeongsang bus', 'gyeongnam'),
  bus('651-667', '충남 버스', 'South Chungcheong bus', 'chungnam'),
  bus('672-683', '대전 버스', 'Daejeon bus', 'daejeon'),
  bus('736 741', '대구 버스', 'Daegu bus', 'daegu'),
  bus('770-775', '광주 버스', 'Gwangju bus', 'gwangju'),
  bus('701-729 776-799', '지역 버스', 'Regional bus'),
  bus('810-820', '공항버스', 'Airport bus'),
  bus('990-999', '제주 버스', 'Jeju bus', 'jeju'),
];
const UNLISTED = other('', '기타 교통수단', 'Other transport');

/** Turns '200 208-210' into a test for those transport codes. */
function among(codes) {
  const ranges = codes.split(' ').map(range => range.split('-').map(Number));
  return code =>
    ranges.some(([low, high = low]) => code >= low && code <= high);
}

const LOOKUP = OPERATORS.map(row => ({ ...row, holds: among(row.codes) }));
const operatorOf = code => LOOKUP.find(row => row.holds(code)) ?? UNLISTED;

export const modeOf = transportCode => operatorOf(transportCode).mode;

/** The region whose table of bus stop ids this operator uses. */
export const regionOf = transportCode =>
  operatorOf(transportCode).region ?? null;

export const REGIONS = [
  ...new Set(OPERATORS.map(row => row.region).filter(Boolean)),
];

export const operatorName = (transportCode, language) =>
  operatorOf(transportCode)[language === 'ko' ? 'ko' : 'en'];

const writesBusanTime = among(
  '600-618 632-636 641-660 711-713 776-799 870 877 887 901-904 913-916 925-927 936 940',
);
const writesUnknownTime = among(
  '621-631 637-640 684-685 691 729 770-775 871 888 928-931',
);

/** How this operator's terminals write a time when they do not use BCD. */
export function timeFormOf(transportCode) {
  if (writesBusanTime(transportCode)) {
    return 'BUSAN';
  }
  return writesUnknownTime(transportCode) ? 'UNKNOWN' : 'PACKED';
}

/** The only region whose ride records have been checked against real cards. */
export const isCapitalArea = among('100-299 400-599 699 810-820 851');
