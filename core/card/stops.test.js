import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildPack } from '../stops/buildPack.js';
import { describeStop, operatorName, stopName } from './index.js';
import { modeOf } from './operators.js';
import { findStation, RUNS } from './rail/index.js';

const stop = (code, number) => `${code}-${String(number).padStart(7, '0')}`;
const STATIONS = RUNS.flatMap(({ codes, first, stations }) =>
  stations.map((_, index) => findStation(codes[0], first + index)),
);

test('each run of stations begins and ends where it should', () => {
  const runs = [
    [201, 1, 9, 'Line 1', 'Seoul Station', 'Cheongnyangni'],
    [201, 10, 52, 'Line 2', 'City Hall', 'Chungjeongno'],
    [201, 53, 55, 'Line 2', 'Yongdap', 'Sinseol-dong'],
    [201, 56, 78, 'Line 3', 'Gupabal', 'Yangjae'],
    [201, 79, 102, 'Line 4', 'Sanggye', 'Sadang'],
    [202, 128, 133, 'Line 1', 'Seoul Station', 'Yeongdeungpo'],
    [203, 258, 299, 'Line 5', "Gimpo Int'l Airport", 'Sangil-dong'],
    [203, 300, 306, 'Line 5', 'Dunchon-dong', 'Macheon'],
    [203, 307, 344, 'Line 6', 'Eungam', 'Bonghwasan'],
    [203, 345, 386, 'Line 7', 'Jangam', 'Onsu'],
    [203, 387, 391, 'Line 8', 'Amsa', 'Jamsil'],
    [201, 901, 938, 'Line 9', 'Gaehwa', 'VHS Medical Center'],
    [205, 901, 938, 'Line 9', 'Gaehwa', 'VHS Medical Center'],
    [202, 140, 143, 'Korail', 'Wangsimni', 'Hankuk Univ. of Foreign Studies'],
    [202, 153, 156, 'Suin-Bundang Line', 'Guryong', 'Suseo'],
    [206, 971, 973, 'Airport Railroad', 'Seoul Station', 'Hongik Univ.'],
    [207, 981, 983, 'Airport Railroad', 'Unseo', 'Incheon Airport Terminal 1'],
    [207, 977, 987, 'Airport Railroad', "Gimpo Int'l Airport", 'Yeongjong'],
    [209, 654, 665, 'Shinbundang Line', 'Sinsa', 'Suji-gu Office'],
    [290, 9001, 9005, 'GTX-A', 'Kintex', 'Seoul Station'],
    [870, 95, 134, 'Busan Line 1', 'Dadaepo Beach', 'Nopo'],
    [870, 201, 243, 'Busan Line 2', 'Jangsan', 'Yangsan'],
    [872, 115, 149, 'Daegu Line 1', 'Seolhwa·Myeonggok', 'Hayang'],
    [872, 216, 244, 'Daegu Line 2', 'Munyang', 'Yeungnam Univ.'],
    [
      872,
      312,
      341,
      'Daegu Line 3',
      "Chilgok Kyungpook Nat'l Univ. Medical Center",
      'Yongji',
    ],
  ];
  for (const [code, first, last, line, ...names] of runs) {
    const ends = [first, last].map(n => describeStop(stop(code, n), 'en'));
    assert.deepEqual(
      ends.map(end => [end.name, end.line]),
      names.map(name => [name, line]),
    );
  }
  assert.equal(STATIONS.length, 489);
});

test('stations seen on real cards have their numbers', () => {
  for (const [code, number, name] of [
    [201, 28, '삼성'],
    [201, 29, '선릉'],
    [201, 30, '역삼'],
    [201, 64, '안국'],
    [201, 95, '서울역'],
    [203, 275, '공덕'],
    [203, 323, '공덕'],
    [203, 372, '이수'],
    [870, 110, '자갈치'],
    [872, 229, '청라언덕'],
  ]) {
    assert.equal(stopName(stop(code, number), 'ko'), name);
  }
  assert.equal(describeStop('201-0000095', 'ko').line, '4호선');
});

test('a station has one English name on every line of its city', () => {
  const place = ({ ko, line }) => `${/busan|daegu/.exec(line)} ${ko}`;
  const english = new Map(STATIONS.map(one => [place(one), one.en]));
  for (const station of STATIONS) {
    assert.match(`${station.ko}/${station.en}`, /^[가-힣\d·]+\/[A-Z][ -~·]+$/);
    assert.equal(station.en, english.get(place(station)));
  }
});

test('only an exact match has a name', () => {
  for (const unknown of [
    stop(203, 95),
    stop(115, 95),
    stop(201, 103),
    stop(206, 974),
    stop(440, 971),
    stop(290, 9002),
    stop(870, 301),
    '870-00000110',
    null,
  ]) {
    assert.equal(stopName(unknown, 'ko'), null);
  }
});

test('a bus stop is named only under its own region’s codes', () => {
  const pack = buildPack({
    seoul: new Map([['9111623', '가람시장']]),
    gyeonggi: new Map([['9111623', '나루터']]),
  });
  assert.deepEqual(
    [115, 531, 410, 810, 201].map(code =>
      stopName(`${code}-9111623`, 'ko', pack),
    ),
    ['가람시장', '나루터', null, null, null],
  );
  assert.equal(stopName('115-911162', 'ko', pack), null);
});

test('every stop of a pack of many blocks is found, and no other', () => {
  const names = new Map(
    Array.from({ length: 4500 }, (_, n) => [
      stop('', 7 + n * 2).slice(1),
      `정류장${n}`,
    ]),
  );
  const pack = buildPack({ seoul: names });
  for (let number = 0; number < 9020; number++) {
    const id = stop('', number).slice(1);
    assert.equal(stopName(`120-${id}`, 'ko', pack), names.get(id) ?? null);
  }
});

test('in English a bus stop is romanised, beside what its sign says', () => {
  for (const [sign, name] of [
    ['신용산역3번출구', 'Sinyongsanyeok Exit 3'],
    ['가람시장.한빛아파트', 'Garamsijang · Hanbit Apateu'],
    ['KT(종로)', 'KT(Jongno)'],
    ['국립4.19묘지', 'Gungnip 4.19 Myoji'],
  ]) {
    const pack = buildPack({ seoul: new Map([['0000001', sign]]) });
    assert.equal(stopName('115-0000001', 'en', pack), `${name} (${sign})`);
  }
});

test('every transport code has a mode and an operator', () => {
  for (const [code, mode, ko, en] of [
    [105, 'BUS', '서울 마을버스', 'Seoul village bus'],
    [140, 'BUS', '서울 버스', 'Seoul bus'],
    [439, 'BUS', '인천 버스', 'Incheon bus'],
    [440, 'SUBWAY', '공항철도', 'Airport Railroad'],
    [870, 'SUBWAY', '부산 도시철도', 'Busan Metro'],
    [301, 'OTHER', '택시', 'Taxi'],
    [4242, 'OTHER', '기타 교통수단', 'Other transport'],
  ]) {
    assert.deepEqual(
      [modeOf(code), operatorName(code, 'ko'), operatorName(code, 'en')],
      [mode, ko, en],
    );
  }
});
