export default {
  title: '지갑',
  add: '멤버십·쿠폰 추가',
  edit: '수정',
  saved: '지갑에 저장했어요',
  kinds: { MEMBERSHIP: '멤버십', COUPON: '쿠폰' },
  until: '{{date}}까지',
  expired: '기간 만료',
  noExpiry: '유효기간 없음',
  barcodeOf: '{{name}} 바코드',
  smaller: '인식이 안 되면 작게 보기',
  larger: '원래 크기로 보기',
  gone: '다른 휴대폰에서 삭제한 항목이에요',
  empty: {
    title: '지갑이 비어 있어요',
    message: '멤버십과 쿠폰을 담아 두면 인터넷 없이도 바코드를 열 수 있어요.',
  },
  unfetched: {
    title: '지갑을 아직 불러오지 못했어요',
    message: '인터넷 연결을 확인해 주세요. 추가는 지금도 할 수 있어요.',
  },
  unsent: {
    title: '변경 내용이 이 휴대폰에만 있어요',
    message: '다시 연결되면 자동으로 동기화돼요.',
  },
  form: {
    about: '멤버십·쿠폰 정보',
    kind: '종류',
    name: '이름',
    nameExample: '예: 동네 빵집',
    expiry: '유효기간 (선택)',
    format: '바코드 형식',
    barcode: '바코드 번호',
  },
  formats: {
    CODE128: {
      name: 'Code 128',
      hint: '대부분 이 형식이에요. 숫자 사이의 띄어쓰기는 빼고 입력해 주세요.',
    },
    QR: {
      name: 'QR',
      hint: 'QR 코드에 담긴 번호나 링크예요. 입력한 그대로 저장돼요.',
    },
    EAN13: {
      name: 'EAN-13',
      hint: '바코드 아래 숫자 13자리(UPC-A는 12자리)를 입력해 주세요.',
    },
  },
  delete: {
    action: '삭제',
    title: '지갑에서 삭제할까요?',
    message: '로그인한 모든 휴대폰에서 ‘{{name}}’ 항목이 삭제돼요.',
    done: '지갑에서 삭제했어요',
  },
};
