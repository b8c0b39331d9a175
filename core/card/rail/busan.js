export default [
  {
    codes: [870],
    first: 95,
    line: 'busan1',
    stations: `다대포해수욕장 Dadaepo Beach; 다대포항 Dadaepo Harbor; 낫개 Natgae;
      신장림 Sinjangnim; 장림 Jangnim; 동매 Dongmae; 신평 Sinpyeong; 하단 Hadan; 당리 Dangni;
      사하 Saha; 괴정 Goejeong; 대티 Daeti; 서대신 Seodaesin; 동대신 Dongdaesin; 토성 Toseong;
      자갈치 Jagalchi; 남포 Nampo; 중앙 Jungang; 부산역 Busan Station; 초량 Choryang;
      부산진 Busanjin; 좌천 Jwacheon; 범일 Beomil; 범내골 Beomnaegol; 서면 Seomyeon;
      부전 Bujeon; 양정 Yangjeong; 시청 City Hall; 연산 Yeonsan;
      교대 Busan Nat'l Univ. of Education; 동래 Dongnae; 명륜 Myeongnyun; 온천장 Oncheonjang;
      부산대 Pusan Nat'l Univ.; 장전 Jangjeon; 구서 Guseo; 두실 Dusil; 남산 Namsan;
      범어사 Beomeosa; 노포 Nopo`,
  },
  {
    codes: [870],
    first: 201,
    line: 'busan2',
    stations: `장산 Jangsan; 중동 Jung-dong; 해운대 Haeundae; 동백 Dongbaek; 벡스코 BEXCO;
      센텀시티 Centum City; 민락 Millak; 수영 Suyeong; 광안 Gwangan; 금련산 Geumnyeonsan;
      남천 Namcheon; 경성대·부경대 Kyungsung Univ.·Pukyong Nat'l Univ.; 대연 Daeyeon;
      못골 Motgol; 지게골 Jigegol; 문현 Munhyeon; 국제금융센터·부산은행 BIFC·Busan Bank;
      전포 Jeonpo; 서면 Seomyeon; 부암 Buam; 가야 Gaya; 동의대 Dong-eui Univ.; 개금 Gaegeum;
      냉정 Naengjeong; 주례 Jurye; 감전 Gamjeon; 사상 Sasang; 덕포 Deokpo; 모덕 Modeok;
      모라 Mora; 구남 Gunam; 구명 Gumyeong; 덕천 Deokcheon; 수정 Sujeong; 화명 Hwamyeong;
      율리 Yulli; 동원 Dongwon; 금곡 Geumgok; 호포 Hopo; 증산 Jeungsan;
      부산대양산캠퍼스 Pusan Nat'l Univ. Yangsan Campus; 남양산 Namyangsan; 양산 Yangsan`,
  },
];
