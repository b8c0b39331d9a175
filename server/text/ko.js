export default {
  refusals: {
    BAD_REQUEST: '요청 형식이 올바르지 않아요: {{cause}}.',
    BODY_TOO_LARGE: '요청이 너무 커요.',
    BODY_TOO_DEEP: '요청의 중첩이 {{limit}}단계를 넘어요.',
    NOT_FOUND: '찾을 수 없어요.',
    SERVER_ERROR: '서버에 문제가 생겼어요. 잠시 후 다시 시도해 주세요.',
    TOO_MANY_CALLS: '요청이 너무 많아요. 1분 뒤에 다시 시도해 주세요.',
    KEY_REQUIRED: 'Idempotency-Key 헤더가 필요해요.',
    KEY_REUSED: '다른 요청에 이미 사용한 Idempotency-Key예요.',
    KEY_IN_USE: '아직 처리 중인 요청이에요.',
    KEY_CLOSED: '요청이 너무 늦게 도착해서 처리하지 않았어요.',

    SIGNED_OUT: '다시 로그인해 주세요.',
    CODE_TOO_SOON: '방금 인증번호를 보냈어요. 1분 뒤에 다시 받을 수 있어요.',
    CODES_PER_NUMBER:
      '인증번호는 하루 {{limit}}번까지 받을 수 있어요. 내일 다시 시도해 주세요.',
    CODES_PER_ADDRESS:
      '이 네트워크에서 인증 요청이 너무 많았어요. 다른 네트워크에서 시도해 주세요.',
    TEXT_NOT_SENT: '문자를 보내지 못했어요. 1분 뒤에 다시 시도해 주세요.',
    CODE_WRONG: '인증번호가 맞지 않아요. {{left}}번 더 입력할 수 있어요.',
    CODE_LOCKED: '여러 번 틀렸어요. 인증번호를 다시 받아 주세요.',
    CODE_EXPIRED: '만료된 인증번호예요. 다시 받아 주세요.',

    CARD_READ_ONLY: '잔액 조회만 할 수 있는 카드예요.',
    CARD_NOT_SERVED: '아직 충전과 결제를 지원하지 않는 발행사의 카드예요.',
    CARD_NOT_SIMULATED:
      '테스트 서버에서는 가상 카드만 쓸 수 있어요. 결제된 금액은 없어요.',
    CARD_REPLY_INVALID: '카드 응답을 확인하지 못했어요. 카드를 다시 대 주세요.',
    CARD_BUSY: '이 카드에 다른 거래가 진행 중이에요. 다시 대 주세요.',
    CARD_FULL: '지금은 카드 잔액 한도를 넘어서 충전할 수 없어요.',
    ALREADY_PAID: '이미 결제한 충전이에요.',
    PAYMENT_IN_PROGRESS: '이 충전의 결제가 아직 진행 중이에요.',
    NOT_PAID: '충전 대기 중인 건이 아니에요.',
    BEING_REFUNDED: '환불 중인 건이라 충전할 수 없어요.',
    TAP_TO_SETTLE: '이미 카드에 충전됐을 수 있어요. 먼저 카드를 대 주세요.',

    METHOD_DISABLED: '지금은 사용할 수 없어요.',
    HAPPY_MONEY_SUSPENDED: '2024년 7월부터 사용이 중단된 상품권이에요.',
    NO_REWARD_CASH: '아직 적립금이 없어요.',
    BANK_DOWNTIME: '은행 점검 시간({{from}}~{{until}})이에요.',
    BELOW_MINIMUM: '{{min}} 이상 결제할 때 쓸 수 있어요.',

    PAYMENT_DECLINED: '결제가 거절됐어요. 다른 결제 수단을 이용해 주세요.',
    PAYMENT_CANCELLED: '결제를 취소했어요. 결제된 금액은 없어요.',
    PAYMENT_TIMED_OUT:
      '결제 시간이 지났어요. 결제된 금액은 없으니 다시 시도해 주세요.',
    NOT_TEST_DETAILS:
      '테스트 서버에서는 테스트 결제 정보만 쓸 수 있어요. 결제된 금액은 없어요.',
    CREDIT_MINIMUM: '카드 결제는 ₩1,000부터예요. 적립금을 줄여 주세요.',
    CREDIT_LIMIT:
      '카드 한도를 넘었어요. 다른 카드나 결제 수단을 이용해 주세요.',
    CREDIT_EXPIRED:
      '유효기간이 지난 카드예요. 날짜를 확인하거나 다른 카드를 써 주세요.',
    CREDIT_LOST:
      '분실·도난 신고된 카드예요. 카드사에 문의하거나 다른 카드를 써 주세요.',
    CREDIT_WRONG_PIN: '비밀번호나 생년월일이 맞지 않아요. 다시 확인해 주세요.',
    CREDIT_FOREIGN:
      '해외 발급 카드는 쓸 수 없어요. 국내 카드나 다른 결제 수단을 이용해 주세요.',
    BILLING_MINOR:
      '휴대폰 결제는 만 19세부터예요. 대신 결제를 요청하거나 다른 수단을 이용해 주세요.',
    BILLING_BLOCKED:
      '소액결제가 차단된 회선이에요. 통신사에 문의하거나 다른 수단을 이용해 주세요.',
    BILLING_LIMIT:
      '이번 달 소액결제 한도를 넘어요. 금액을 줄이거나 다른 수단을 이용해 주세요.',
    PAYMENT_CODE_WRONG: '인증번호가 맞지 않아요. 문자를 다시 확인해 주세요.',
    PAYMENT_CODE_LOCKED: '인증번호를 여러 번 틀렸어요. 다시 결제해 주세요.',
    POINTS_TOO_FEW:
      '포인트가 부족해요. 금액을 줄이거나 다른 수단을 이용해 주세요.',
    POINTS_UNREGISTERED:
      '등록되지 않은 카드예요. OK캐쉬백에 먼저 등록해 주세요.',
    PASSWORD_WRONG: '비밀번호가 맞지 않아요. 여러 번 틀리면 잠겨요.',
    PASSWORD_LOCKED:
      '비밀번호를 여러 번 틀려 잠겼어요. 발행사에 문의하거나 다른 수단을 이용해 주세요.',
    ACCOUNT_FUNDS: '계좌 잔액이 부족해요. 다른 계좌를 이용해 주세요.',
    ACCOUNT_LIMIT:
      '1일 이체 한도를 넘어요. 내일 시도하거나 다른 수단을 이용해 주세요.',
    CERTIFICATE_INVALID: '없는 상품권 번호예요. 다시 확인해 주세요.',
    CERTIFICATE_USED: '이미 사용한 상품권이에요. 다른 상품권을 써 주세요.',
    CERTIFICATE_TOO_LOW:
      '상품권 잔액이 부족해요. 금액을 줄이거나 다른 상품권을 써 주세요.',
    CERTIFICATE_DAILY_CAP:
      '오늘 상품권 사용 한도를 넘었어요. 다른 결제 수단을 이용해 주세요.',

    ASKING_YOURSELF: '내 번호예요. 다른 분께 요청해 주세요.',
    PAYER_UNAVAILABLE: '이분께는 요청을 보낼 수 없어요.',
    REQUEST_ALREADY_OPEN:
      '이 카드에 진행 중인 요청이 있어요. 먼저 충전하거나 취소해 주세요.',
    REQUESTS_SENT: '요청과 알림은 하루 {{limit}}번까지 보낼 수 있어요.',
    REQUESTS_TO_PAYER: '같은 분께는 하루 {{limit}}번까지 보낼 수 있어요.',
    REQUESTS_RECEIVED: '이분이 오늘 받은 요청이 너무 많아요. 내일 보내 주세요.',
    ALREADY_REMINDED: '다시 알림은 한 번만 보낼 수 있어요.',
    REQUEST_BEING_PAID: '지금 결제가 진행 중인 요청이에요.',
    REQUEST_EXPIRED: '만료된 요청이에요.',
    REQUEST_CLOSED: '이미 끝난 요청이에요.',

    PRODUCT_GONE: '판매가 끝난 상품이에요.',
    PRICE_CHANGED:
      '가격이 바뀌어 결제하지 않았어요. 상품을 다시 확인해 주세요.',
    SOLD_OUT: '품절되어 주문을 취소했어요.',
    ORDER_LAPSED: '카드에서 결제되지 않아 주문을 취소했어요.',
    ADS_WATCHED: '오늘 광고 적립 {{limit}}번을 모두 받았어요.',
    AD_NOT_WATCHED: '광고를 끝까지 봐야 적립돼요.',
    CHECKED_IN: '오늘은 이미 출석했어요.',
  },
  texts: {
    signInCode:
      '[교통카드 잔액] 인증번호는 {{code}}입니다. 다른 사람에게 알려 주지 마세요.',
    refunded:
      '[교통카드 잔액] 카드에 충전되지 않은 {{amount}}을 결제하신 수단으로 환불했어요.',
    request:
      '[교통카드 잔액] {{requester}}님이 교통카드 {{amount}} 충전을 부탁했어요. {{link}}',
    reminder:
      '[교통카드 잔액] {{requester}}님이 교통카드 {{amount}} 충전을 기다리고 있어요. {{link}}',
    requestPaid:
      '[교통카드 잔액] 요청한 {{amount}}이 결제됐어요. 24시간 안에 휴대폰에 카드를 대면 충전돼요.',
    youPaid:
      '[교통카드 잔액] {{requester}}님 대신 {{amount}}을 결제했어요. 24시간 안에 충전되지 않으면 환불돼요. {{link}}',
    requestDeclined: '[교통카드 잔액] {{amount}} 충전 요청이 거절됐어요.',
    youDeclined:
      '[교통카드 잔액] {{requester}}님의 {{amount}} 충전 요청을 거절했어요.',
    requestRefunded:
      '[교통카드 잔액] 요청한 {{amount}}이 충전되지 않아 결제한 분께 환불했어요.',
    gift: '[교통카드 잔액] {{sender}}님이 선물을 보냈어요: {{product}}. 쿠폰 번호 {{code}}, {{lastDay}}까지 쓸 수 있어요.',
    gift_unsigned:
      '[교통카드 잔액] 선물이 도착했어요: {{product}}. 쿠폰 번호 {{code}}, {{lastDay}}까지 쓸 수 있어요.',
  },
};
