export const statusCodes = {
  SAVED_METHOD_GONE: 404,
  TOO_MANY_DECLINES: 429,
  TOO_MANY_PAYMENTS: 429,
};

export const en = {
  window: {
    brand: 'Transit Card Balance',
    back: 'Back to the app',
    continue: 'Go back to the app to see what comes next.',
    problem: 'This payment page could not be opened',
    stages: {
      NEEDS_USER: 'This payment is not finished',
      CHECKING: 'We are checking your payment',
      FAILED: 'This payment was not made',
      READY: 'Your payment went through',
      REFUNDING: 'This payment is being refunded',
      REFUNDED: 'This payment was refunded',
      IN_REVIEW: 'Support is checking this payment',
    },
  },
  refusals: {
    METHOD_DISABLED: 'Not available at the moment.',
    HAPPY_MONEY_SUSPENDED:
      'These certificates have been unusable since July 2024.',
    NO_REWARD_CASH: 'You have no reward cash yet.',
    BANK_DOWNTIME: 'Banks are closed from {{from}} to {{until}}, Seoul time.',
    BELOW_MINIMUM: 'For charges of {{min, won}} or more.',
    BILLING_MONTH_END:
      'Closed until midnight in Seoul, since a charge now could not be refunded once the month ends.',
    TOO_MANY_DECLINES:
      'Too many payments were declined. Try again at {{time}}, Seoul time.',
    TOO_MANY_DECLINES_tomorrow:
      'Too many payments were declined. Try again tomorrow at {{time}}, Seoul time.',
    TOO_MANY_PAYMENTS:
      'An earlier payment is still open. Finish or cancel it, then try again.',
    SAVED_METHOD_GONE:
      'This saved method can no longer be used. Choose another method.',
    SAVED_ELSEWHERE:
      'This method was saved on another phone or sign-in, and pays only there. Enter it again, or choose another.',

    PAYMENT_DECLINED: 'The payment was declined. Try another method.',
    PAYMENT_CANCELLED: 'The payment was cancelled. Nothing was charged.',
    PAYMENT_TIMED_OUT:
      'The payment was not finished in time. Nothing was charged. Try again.',
    PAYMENT_REVERSED:
      'The payment was cancelled. If anything was charged, it has been returned.',
    NOT_TEST_DETAILS:
      'This test server takes only its test payment details. Nothing was charged.',
    CREDIT_MINIMUM:
      'A card payment must be ₩1,000 or more. Use less reward cash.',
    CREDIT_LIMIT: 'This card is over its limit. Try another card or method.',
    CREDIT_EXPIRED: 'This card has expired. Check the date or use another.',
    CREDIT_EXPIRED_saved:
      'This saved card has expired. Use another card or method.',
    CREDIT_LOST:
      'This card is reported lost or stolen. Call the card company, or use another.',
    CREDIT_WRONG_PIN:
      "The PIN or date of birth is wrong. A company's card takes its business number.",
    CREDIT_FOREIGN:
      'Cards issued abroad cannot be used. Try a Korean card or another method.',
    BILLING_MINOR:
      'Phone billing is for those aged 19 or over. Ask someone to pay, or try another method.',
    BILLING_BLOCKED:
      'Phone billing is blocked on this line. Ask your carrier, or try another method.',
    BILLING_LIMIT:
      "This would pass the line's monthly limit. Try a smaller amount or another method.",
    PAYMENT_CODE_WRONG: 'That code is not right. Check the text and try again.',
    PAYMENT_CODE_LOCKED: 'Too many wrong codes. Start the payment again.',
    POINTS_TOO_FEW:
      'Not enough points. Try a smaller amount or another method.',
    POINTS_UNREGISTERED:
      'This card is not registered. Register it with OK Cashbag first.',
    PASSWORD_WRONG: 'The password is wrong. Too many wrong tries will lock it.',
    PASSWORD_LOCKED:
      'Locked after too many wrong passwords. Ask its issuer to unlock it, or try another method.',
    ACCOUNT_FUNDS:
      'There is not enough money in the account. Try another account.',
    ACCOUNT_LIMIT:
      "This would pass the account's daily limit. Try tomorrow, or another method.",
    CERTIFICATE_INVALID: 'No certificate has this number. Check it again.',
    CERTIFICATE_USED: 'This certificate has been used up. Try another.',
    CERTIFICATE_TOO_LOW:
      'This certificate is worth less than the charge. Try a smaller amount or another.',
    CERTIFICATE_DAILY_CAP:
      "You have reached today's limit for these certificates. Try another method.",
  },
};

export const ko = {
  window: {
    brand: '교통카드 잔액',
    back: '앱으로 돌아가기',
    continue: '앱으로 돌아가 계속 진행해 주세요.',
    problem: '결제 페이지를 열지 못했어요',
    stages: {
      NEEDS_USER: '결제가 아직 끝나지 않았어요',
      CHECKING: '결제를 확인하고 있어요',
      FAILED: '결제되지 않았어요',
      READY: '결제가 완료됐어요',
      REFUNDING: '환불을 진행하고 있어요',
      REFUNDED: '환불된 결제예요',
      IN_REVIEW: '고객센터에서 확인하고 있어요',
    },
  },
  refusals: {
    METHOD_DISABLED: '지금은 사용할 수 없어요.',
    HAPPY_MONEY_SUSPENDED: '2024년 7월부터 사용이 중단된 상품권이에요.',
    NO_REWARD_CASH: '아직 적립금이 없어요.',
    BANK_DOWNTIME: '은행 점검 시간({{from}}~{{until}})이에요.',
    BELOW_MINIMUM: '{{min, won}} 이상 결제할 때 쓸 수 있어요.',
    BILLING_MONTH_END:
      '휴대폰 결제는 달이 바뀌면 환불할 수 없어요. 자정 이후에 이용해 주세요.',
    TOO_MANY_DECLINES:
      '결제가 여러 번 거절됐어요. {{time}}부터 다시 시도할 수 있어요.',
    TOO_MANY_DECLINES_tomorrow:
      '결제가 여러 번 거절됐어요. 내일 {{time}}부터 다시 시도할 수 있어요.',
    TOO_MANY_PAYMENTS:
      '아직 끝나지 않은 결제가 있어요. 마치거나 취소한 뒤 다시 시도해 주세요.',
    SAVED_METHOD_GONE:
      '더 이상 쓸 수 없는 결제 수단이에요. 다른 결제 수단을 골라 주세요.',
    SAVED_ELSEWHERE:
      '다른 휴대폰이나 이전 로그인에서 저장한 결제 수단이에요. 다시 입력하거나 다른 수단을 골라 주세요.',

    PAYMENT_DECLINED: '결제가 거절됐어요. 다른 결제 수단을 이용해 주세요.',
    PAYMENT_CANCELLED: '결제를 취소했어요. 결제된 금액은 없어요.',
    PAYMENT_TIMED_OUT:
      '결제 시간이 지났어요. 결제된 금액은 없으니 다시 시도해 주세요.',
    PAYMENT_REVERSED:
      '결제가 취소됐어요. 결제된 금액이 있었다면 모두 환불됐어요.',
    NOT_TEST_DETAILS:
      '테스트 서버에서는 테스트 결제 정보만 쓸 수 있어요. 결제된 금액은 없어요.',
    CREDIT_MINIMUM: '카드 결제는 1,000원부터예요. 적립금을 줄여 주세요.',
    CREDIT_LIMIT:
      '카드 한도를 넘었어요. 다른 카드나 결제 수단을 이용해 주세요.',
    CREDIT_EXPIRED:
      '유효기간이 지난 카드예요. 날짜를 확인하거나 다른 카드를 써 주세요.',
    CREDIT_EXPIRED_saved:
      '저장한 카드의 유효기간이 지났어요. 다른 카드나 결제 수단을 이용해 주세요.',
    CREDIT_LOST:
      '분실·도난 신고된 카드예요. 카드사에 문의하거나 다른 카드를 써 주세요.',
    CREDIT_WRONG_PIN:
      '비밀번호나 생년월일(사업자등록번호)이 맞지 않아요. 다시 확인해 주세요.',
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
  },
};
