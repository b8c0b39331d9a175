export default [
  {
    codes: [201],
    first: 1,
    line: 'seoul1',
    stations: `서울역 Seoul Station; 시청 City Hall; 종각 Jonggak; 종로3가 Jongno 3-ga;
      종로5가 Jongno 5-ga; 동대문 Dongdaemun; 신설동 Sinseol-dong; 제기동 Jegi-dong;
      청량리 Cheongnyangni`,
  },
  {
    codes: [201],
    first: 10,
    line: 'seoul2',
    stations: `시청 City Hall; 을지로입구 Euljiro 1-ga; 을지로3가 Euljiro 3-ga;
      을지로4가 Euljiro 4-ga; 동대문역사문화공원 Dongdaemun History & Culture Park;
      신당 Sindang; 상왕십리 Sangwangsimni; 왕십리 Wangsimni; 한양대 Hanyang Univ.;
      뚝섬 Ttukseom; 성수 Seongsu; 건대입구 Konkuk Univ.; 구의 Guui; 강변 Gangbyeon;
      잠실나루 Jamsillaru; 잠실 Jamsil; 잠실새내 Jamsilsaenae; 종합운동장 Sports Complex;
      삼성 Samseong; 선릉 Seolleung; 역삼 Yeoksam; 강남 Gangnam;
      교대 Seoul Nat'l Univ. of Education; 서초 Seocho; 방배 Bangbae; 사당 Sadang;
      낙성대 Nakseongdae; 서울대입구 Seoul Nat'l Univ.; 봉천 Bongcheon; 신림 Sillim;
      신대방 Sindaebang; 구로디지털단지 Guro Digital Complex; 대림 Daerim; 신도림 Sindorim;
      문래 Mullae; 영등포구청 Yeongdeungpo-gu Office; 당산 Dangsan; 합정 Hapjeong;
      홍대입구 Hongik Univ.; 신촌 Sinchon; 이대 Ewha Womans Univ.; 아현 Ahyeon;
      충정로 Chungjeongno; 용답 Yongdap; 신답 Sindap; 신설동 Sinseol-dong`,
  },
  {
    codes: [201],
    first: 56,
    line: 'seoul3',
    stations: `구파발 Gupabal; 연신내 Yeonsinnae; 불광 Bulgwang; 녹번 Nokbeon; 홍제 Hongje;
      무악재 Muakjae; 독립문 Dongnimmun; 경복궁 Gyeongbokgung; 안국 Anguk;
      종로3가 Jongno 3-ga; 을지로3가 Euljiro 3-ga; 충무로 Chungmuro; 동대입구 Dongguk Univ.;
      약수 Yaksu; 금호 Geumho; 옥수 Oksu; 압구정 Apgujeong; 신사 Sinsa; 잠원 Jamwon;
      고속터미널 Express Bus Terminal; 교대 Seoul Nat'l Univ. of Education;
      남부터미널 Nambu Bus Terminal; 양재 Yangjae`,
  },
  {
    codes: [201],
    first: 79,
    line: 'seoul4',
    stations: `상계 Sanggye; 노원 Nowon; 창동 Chang-dong; 쌍문 Ssangmun; 수유 Suyu; 미아 Mia;
      미아사거리 Miasageori; 길음 Gireum; 성신여대입구 Sungshin Women's Univ.;
      한성대입구 Hansung Univ.; 혜화 Hyehwa; 동대문 Dongdaemun;
      동대문역사문화공원 Dongdaemun History & Culture Park; 충무로 Chungmuro;
      명동 Myeong-dong; 회현 Hoehyeon; 서울역 Seoul Station;
      숙대입구 Sookmyung Women's Univ.; 삼각지 Samgakji; 신용산 Sinyongsan; 이촌 Ichon;
      동작 Dongjak; 총신대입구 Chongshin Univ.; 사당 Sadang`,
  },
  {
    codes: [202],
    first: 128,
    line: 'seoul1',
    stations: `서울역 Seoul Station; 남영 Namyeong; 용산 Yongsan; 노량진 Noryangjin;
      대방 Daebang; 영등포 Yeongdeungpo`,
  },
  {
    codes: [203],
    first: 258,
    line: 'seoul5',
    stations: `김포공항 Gimpo Int'l Airport; 송정 Songjeong; 마곡 Magok; 발산 Balsan;
      우장산 Ujangsan; 화곡 Hwagok; 까치산 Kkachisan; 신정 Sinjeong; 목동 Mok-dong;
      오목교 Omokgyo; 양평 Yangpyeong; 영등포구청 Yeongdeungpo-gu Office;
      영등포시장 Yeongdeungpo Market; 신길 Singil; 여의도 Yeouido; 여의나루 Yeouinaru;
      마포 Mapo; 공덕 Gongdeok; 애오개 Aeogae; 충정로 Chungjeongno; 서대문 Seodaemun;
      광화문 Gwanghwamun; 종로3가 Jongno 3-ga; 을지로4가 Euljiro 4-ga;
      동대문역사문화공원 Dongdaemun History & Culture Park; 청구 Cheonggu;
      신금호 Singeumho; 행당 Haengdang; 왕십리 Wangsimni; 마장 Majang; 답십리 Dapsimni;
      장한평 Janghanpyeong; 군자 Gunja; 아차산 Achasan; 광나루 Gwangnaru; 천호 Cheonho;
      강동 Gangdong; 길동 Gil-dong; 굽은다리 Gubeundari; 명일 Myeongil; 고덕 Godeok;
      상일동 Sangil-dong; 둔촌동 Dunchon-dong; 올림픽공원 Olympic Park; 방이 Bangi;
      오금 Ogeum; 개롱 Gaerong; 거여 Geoyeo; 마천 Macheon`,
  },
  {
    codes: [203],
    first: 307,
    line: 'seoul6',
    stations: `응암 Eungam; 역촌 Yeokchon; 불광 Bulgwang; 독바위 Dokbawi; 연신내 Yeonsinnae;
      구산 Gusan; 새절 Saejeol; 증산 Jeungsan; 디지털미디어시티 Digital Media City;
      월드컵경기장 World Cup Stadium; 마포구청 Mapo-gu Office; 망원 Mangwon; 합정 Hapjeong;
      상수 Sangsu; 광흥창 Gwangheungchang; 대흥 Daeheung; 공덕 Gongdeok;
      효창공원앞 Hyochang Park; 삼각지 Samgakji; 녹사평 Noksapyeong; 이태원 Itaewon;
      한강진 Hangangjin; 버티고개 Beotigogae; 약수 Yaksu; 청구 Cheonggu; 신당 Sindang;
      동묘앞 Dongmyo; 창신 Changsin; 보문 Bomun; 안암 Anam; 고려대 Korea Univ.;
      월곡 Wolgok; 상월곡 Sangwolgok; 돌곶이 Dolgoji; 석계 Seokgye; 태릉입구 Taereung;
      화랑대 Hwarangdae; 봉화산 Bonghwasan`,
  },
  {
    codes: [203],
    first: 345,
    line: 'seoul7',
    stations: `장암 Jangam; 도봉산 Dobongsan; 수락산 Suraksan; 마들 Madeul; 노원 Nowon;
      중계 Junggye; 하계 Hagye; 공릉 Gongneung; 태릉입구 Taereung; 먹골 Meokgol;
      중화 Junghwa; 상봉 Sangbong; 면목 Myeonmok; 사가정 Sagajeong; 용마산 Yongmasan;
      중곡 Junggok; 군자 Gunja; 어린이대공원 Children's Grand Park; 건대입구 Konkuk Univ.;
      자양 Jayang; 청담 Cheongdam; 강남구청 Gangnam-gu Office; 학동 Hak-dong; 논현 Nonhyeon;
      반포 Banpo; 고속터미널 Express Bus Terminal; 내방 Naebang; 이수 Isu; 남성 Namseong;
      숭실대입구 Soongsil Univ.; 상도 Sangdo; 장승배기 Jangseungbaegi;
      신대방삼거리 Sindaebangsamgeori; 보라매 Boramae; 신풍 Sinpung; 대림 Daerim;
      남구로 Namguro; 가산디지털단지 Gasan Digital Complex; 철산 Cheolsan;
      광명사거리 Gwangmyeongsageori; 천왕 Cheonwang; 온수 Onsu`,
  },
  {
    codes: [203],
    first: 387,
    line: 'seoul8',
    stations: `암사 Amsa; 천호 Cheonho; 강동구청 Gangdong-gu Office;
      몽촌토성 Mongchontoseong; 잠실 Jamsil`,
  },
  {
    codes: [201, 205],
    first: 901,
    line: 'seoul9',
    stations: `개화 Gaehwa; 김포공항 Gimpo Int'l Airport; 공항시장 Airport Market;
      신방화 Sinbanghwa; 마곡나루 Magongnaru; 양천향교 Yangcheon Hyanggyo; 가양 Gayang;
      증미 Jeungmi; 등촌 Deungchon; 염창 Yeomchang; 신목동 Sinmokdong; 선유도 Seonyudo;
      당산 Dangsan; 국회의사당 National Assembly; 여의도 Yeouido; 샛강 Saetgang;
      노량진 Noryangjin; 노들 Nodeul; 흑석 Heukseok; 동작 Dongjak; 구반포 Gubanpo;
      신반포 Sinbanpo; 고속터미널 Express Bus Terminal; 사평 Sapyeong; 신논현 Sinnonhyeon;
      언주 Eonju; 선정릉 Seonjeongneung; 삼성중앙 Samseongjungang; 봉은사 Bongeunsa;
      종합운동장 Sports Complex; 삼전 Samjeon; 석촌고분 Seokchon Gobun; 석촌 Seokchon;
      송파나루 Songpanaru; 한성백제 Hanseong Baekje; 올림픽공원 Olympic Park;
      둔촌오륜 Dunchon Oryun; 중앙보훈병원 VHS Medical Center`,
  },
];
