const airport = (first, stations) => ({
  codes: [206, 207],
  first,
  line: 'airport',
  stations,
});
const gtx = (first, stations) => ({
  codes: [290],
  first,
  line: 'gtxA',
  stations,
});

export default [
  {
    codes: [202],
    first: 140,
    // Several lines share these gates.
    line: 'korail',
    stations: `왕십리 Wangsimni; 청량리 Cheongnyangni; 회기 Hoegi;
      외대앞 Hankuk Univ. of Foreign Studies`,
  },
  {
    codes: [202],
    first: 153,
    line: 'bundang',
    stations:
      '구룡 Guryong; 개포동 Gaepo-dong; 대모산입구 Daemosan; 수서 Suseo',
  },
  {
    codes: [208, 209, 210],
    first: 654,
    line: 'shinbundang',
    stations: `신사 Sinsa; 논현 Nonhyeon; 신논현 Sinnonhyeon; 강남 Gangnam; 양재 Yangjae;
      양재시민의숲 Yangjae Citizen's Forest; 청계산입구 Cheonggyesan; 판교 Pangyo;
      정자 Jeongja; 미금 Migeum; 동천 Dongcheon; 수지구청 Suji-gu Office`,
  },
  airport(971, '서울역 Seoul Station; 공덕 Gongdeok; 홍대입구 Hongik Univ.'),
  airport(977, "김포공항 Gimpo Int'l Airport"),
  airport(
    981,
    `운서 Unseo; 공항화물청사 Airport Cargo Terminal;
      인천공항1터미널 Incheon Airport Terminal 1`,
  ),
  airport(985, '인천공항2터미널 Incheon Airport Terminal 2'),
  airport(987, '영종 Yeongjong'),
  gtx(9001, '킨텍스 Kintex'),
  gtx(9004, '연신내 Yeonsinnae; 서울역 Seoul Station'),
];
