export default [
  {
    codes: [872],
    first: 115,
    line: 'daegu1',
    stations: `설화명곡 Seolhwa·Myeonggok; 화원 Hwawon; 대곡 Daegok; 진천 Jincheon; 월배 Wolbae;
      상인 Sangin; 월촌 Wolchon; 송현 Songhyeon; 서부정류장 Seobu Bus Terminal;
      대명 Daemyeong; 안지랑 Anjirang; 현충로 Hyeonchungno; 영대병원 Yeungnam Univ. Hospital;
      교대 Daegu Nat'l Univ. of Education; 명덕 Myeongdeok; 반월당 Banwoldang;
      중앙로 Jungangno; 대구역 Daegu Station; 칠성시장 Chilseong Market; 신천 Sincheon;
      동대구역 Dongdaegu Station; 동구청 Dong-gu Office; 아양교 Ayanggyo; 동촌 Dongchon;
      해안 Haean; 방촌 Bangchon; 용계 Yonggye; 율하 Yulha; 신기 Singi; 반야월 Banyawol;
      각산 Gaksan; 안심 Ansim; 대구한의대병원 Daegu Haany Univ. Hospital; 부호 Buho;
      하양 Hayang`,
  },
  {
    codes: [872],
    first: 216,
    line: 'daegu2',
    stations: `문양 Munyang; 다사 Dasa; 대실 Daesil; 강창 Gangchang; 계명대 Keimyung Univ.;
      성서산업단지 Seongseo Industrial Complex; 이곡 Igok; 용산 Yongsan; 죽전 Jukjeon;
      감삼 Gamsam; 두류 Duryu; 내당 Naedang; 반고개 Bangogae; 청라언덕 Cheongna Hill;
      반월당 Banwoldang; 경대병원 Kyungpook Nat'l Univ. Hospital; 대구은행 Daegu Bank;
      범어 Beomeo; 수성구청 Suseong-gu Office; 만촌 Manchon; 담티 Damti; 연호 Yeonho;
      수성알파시티 Suseong Alpha City; 고산 Gosan; 신매 Sinmae; 사월 Sawol;
      정평 Jeongpyeong; 임당 Imdang; 영남대 Yeungnam Univ.`,
  },
  {
    codes: [872],
    first: 312,
    line: 'daegu3',
    stations: `칠곡경대병원 Chilgok Kyungpook Nat'l Univ. Medical Center; 학정 Hakjeong;
      팔거 Palgeo; 동천 Dongcheon; 칠곡운암 Chilgok·Unam; 구암 Guam; 태전 Taejeon;
      매천 Maecheon; 매천시장 Maecheon Market; 팔달 Paldal; 공단 Gongdan; 만평 Manpyeong;
      팔달시장 Paldal Market; 원대 Wondae; 북구청 Buk-gu Office; 달성공원 Dalseong Park;
      서문시장 Seomun Market; 청라언덕 Cheongna Hill; 남산 Namsan; 명덕 Myeongdeok;
      건들바위 Geondeulbawi; 대봉교 Daebonggyo; 수성시장 Suseong Market;
      수성구민운동장 Suseong District Stadium; 어린이세상 Children's World; 황금 Hwanggeum;
      수성못 Suseongmot; 지산 Jisan; 범물 Beommul; 용지 Yongji`,
  },
];
