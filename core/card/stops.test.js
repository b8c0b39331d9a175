import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeStop, operatorName, stopName } from './index.js';
import { modeOf } from './operators.js';
import { STATIONS } from './stations.js';

const stop = (code, number) => `${code}-${String(number).padStart(7, '0')}`;

test('each run of stations begins and ends where it should', () => {
  const runs = [
    [201, 1, 9, 1, 'Seoul Station', 'Cheongnyangni'],
    [201, 10, 52, 2, 'City Hall', 'Chungjeongno'],
    [201, 53, 55, 2, 'Yongdap', 'Sinseol-dong'],
    [201, 56, 78, 3, 'Gupabal', 'Yangjae'],
    [201, 79, 102, 4, 'Sanggye', 'Sadang'],
    [202, 128, 133, 1, 'Seoul Station', 'Yeongdeungpo'],
    [203, 258, 299, 5, "Gimpo Int'l Airport", 'Sangil-dong'],
    [203, 300, 306, 5, 'Dunchon-dong', 'Macheon'],
    [203, 307, 344, 6, 'Eungam', 'Bonghwasan'],
    [203, 345, 386, 7, 'Jangam', 'Onsu'],
    [203, 387, 391, 8, 'Amsa', 'Jamsil'],
  ];
  for (const [code, first, last, line, ...names] of runs) {
    const ends = [first, last].map(n => describeStop(stop(code, n), 'en'));
    assert.deepEqual(
      ends.map(end => [end.name, end.line]),
      names.map(name => [name, `Line ${line}`]),
    );
  }
  assert.equal(STATIONS.size, 242);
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
  ]) {
    assert.equal(stopName(stop(code, number), 'ko'), name);
  }
  assert.equal(describeStop('201-0000095', 'ko').line, '4호선');
});

test('a station has one English name on every line', () => {
  const english = new Map([...STATIONS.values()].map(({ ko, en }) => [ko, en]));
  for (const { ko, en } of STATIONS.values()) {
    assert.match(`${ko}/${en}`, /^[가-힣\d]+\/[A-Z][ -~]+$/);
    assert.equal(en, english.get(ko));
  }
});

test('only an exact match has a name', () => {
  for (const unknown of ['203-0000095', '115-0000095', '201-0000103', null]) {
    assert.equal(stopName(unknown, 'ko'), null);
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
