export default {
  amount: { title: '충전 금액', presets: '자주 쓰는 금액' },
  card: {
    title: '교통카드',
    change: '카드 바꾸기',
    choose: '카드 선택',
    scan: '카드 읽기',
    scanAnother: '다른 카드 읽기',
    none: '어떤 카드인지 알 수 있게 먼저 카드를 한 번 대 주세요.',
    readOnly: '이 카드는 잔액 조회만 할 수 있어요.',
  },
  slideHint: '오른쪽으로 밀거나 두 번 탭하면 결제돼요.',
  receipt: '영수증',
  sandbox: '테스트 모드예요. 실제 돈은 나가지 않아요.',
  total: '결제 금액',
  continue: '{{amount}} 결제하기',
  method: {
    title: '결제 수단',
    label: '결제 수단',
    choose: '선택해 주세요',
    sheet: '결제 수단 선택',
    hints: {
      CREDIT_CARD: '국내 신용카드, 체크카드',
      PHONE_BILLING: '휴대폰 요금과 함께 청구돼요',
      OK_CASHBAG: '1포인트를 1원으로 써요',
      ACCOUNT_TRANSFER: '내 계좌에서 바로 출금돼요',
      CULTURELAND: '핀번호로 결제해요',
      BOOKNLIFE: '핀번호와 비밀번호로 결제해요',
      SMART_MUNSANG: '상품권 번호로 결제해요',
      HAPPY_MONEY: '상품권',
      MOBILE_PAY: '결제사 화면에서 승인해요',
      REWARD_CASH: '따로 결제할 금액이 없어요',
    },
    next: {
      CODE: '다음 단계에서 문자로 받은 인증번호를 입력해요.',
      APPROVAL: '결제사 화면이 열리면 승인하고 돌아와 주세요.',
    },
    notKept: '입력한 정보는 이번 결제에만 쓰고 저장하지 않아요.',
  },
  reward: {
    title: '적립금',
    have: '{{amount}} 보유',
    label: '사용할 적립금',
    all: '전액 사용',
    none: '사용 안 함',
  },
  confirm: {
    title: '결제 확인',
    amount: '충전 금액',
    slide: '밀어서 {{amount}} 결제',
    slideReward: '밀어서 적립금으로 결제',
  },
  unlock: {
    CANCELLED: '저장한 결제 수단은 잠금을 풀어야 쓸 수 있어요.',
    FAILED: '본인 확인을 하지 못했어요. 다시 시도해 주세요.',
    NO_LOCK: '저장한 결제 수단을 쓰려면 화면 잠금을 설정해 주세요.',
  },
  paying: '결제하고 있어요',
  refused: '결제되지 않았어요',
  otherMethod: '다른 수단으로 결제',
  code: {
    title: '인증번호를 입력해 주세요',
    message:
      '{{amount}} 결제 인증번호를 문자로 보냈어요.\n3분 안에 입력해 주세요.',
  },
  approval: {
    title: '결제를 승인해 주세요',
    message:
      '결제사 화면에서 {{amount}} 결제를 승인한 뒤 앱으로 돌아와 주세요.',
    open: '결제사 화면 열기',
  },
  checking: {
    title: '결제를 확인하고 있어요',
    message:
      '다시 결제하지 않아도 돼요. 이 화면을 나가도 두 번 결제되지 않고, 결과는 홈에서 알려 드려요.',
    leave: '홈으로',
  },
  cancel: {
    action: '결제 취소',
    title: '결제를 취소할까요?',
    message:
      '취소하면 돈은 나가지 않아요. 다른 수단으로 다시 결제할 수 있어요.',
    keep: '계속하기',
  },
  earlier: {
    EARLIER_PAYMENT_MADE: '이전 결제가 완료됐어요',
    EARLIER_PAYMENT_OPEN: '이전 결제를 확인하고 있어요',
    see: '내역 보기',
  },
};
