export const statusCodes = {
  SIGNED_OUT: 401,
  ACCOUNT_DELETED: 401,
  GUARDIAN_NEEDED: 403,
  CODE_TOO_SOON: 429,
  CODE_USED_UP: 429,
  CODE_DELAYED: 429,
  CODES_PER_NUMBER: 429,
  CODES_PER_ADDRESS: 429,
  CODES_ABROAD_PER_ADDRESS: 429,
  TEXTS_ABROAD: 429,
  GUARDIAN_ASKS: 429,
  GUARDIAN_ASKED: 429,
  TEXT_NOT_SENT: 503,
};

export const en = {
  refusals: {
    SIGNED_OUT: 'Sign in again to continue.',
    ACCOUNT_DELETED: 'This account was deleted.',
    NO_ACCOUNT: 'This number has no account, so there is nothing to delete.',
    CODE_TOO_SOON:
      'We just sent a code. Use that one, or ask for another in {{seconds}} s.',
    CODE_USED_UP:
      'The last code can no longer be used. You can ask for a new one in {{seconds}} s.',
    CODE_DELAYED:
      'The text has not gone out yet. Enter the code if it arrives, or ask for another in a minute.',
    CODES_PER_NUMBER:
      'This number has had {{limit}} codes today. Try again tomorrow.',
    CODES_PER_ADDRESS:
      'Too many codes were asked for from this network today. Try another network.',
    CODES_ABROAD_PER_ADDRESS:
      'Too many codes for numbers outside Korea were asked for from this network today. Try another network.',
    TEXTS_ABROAD:
      'We cannot text numbers outside Korea today. Use a Korean number if you have one.',
    TEXT_NOT_SENT: 'We could not send the text. Try again shortly.',
    CODE_WRONG: 'That code is not right. Tries left: {{left}}.',
    CODE_LOCKED: 'Too many wrong tries. Ask for a new code.',
    CODE_EXPIRED: 'That code is no longer valid. Ask for a new one.',
    GUARDIAN_NEEDED:
      'This account is for someone under 14, so a parent or guardian must agree first. Ask them from the app.',
    GUARDIAN_IS_SELF:
      "That is your own number. Enter your parent's or guardian's.",
    GUARDIAN_ASKS: 'You have asked {{limit}} times today. Try again tomorrow.',
    GUARDIAN_ASKED:
      'That number has been asked too often today. Try again tomorrow.',
    GUARDIAN_NAME_MISSING: 'Enter your name.',
  },
  texts: {
    signInCode:
      '[Transit Card Balance] Your sign-in code is {{code}}. Never share it.',
    guardianAsk:
      '[Transit Card Balance] {{child}} is under 14 and asks you, as their guardian, to agree to their account. If you do not know this number, ignore this text. {{link}}',
    guardianAgreed:
      '[Transit Card Balance] We recorded your consent as the guardian of {{child}}. To see or withdraw it: {{link}}',
  },
};

export const ko = {
  refusals: {
    SIGNED_OUT: '다시 로그인해 주세요.',
    ACCOUNT_DELETED: '탈퇴한 계정이에요.',
    NO_ACCOUNT: '이 번호로 가입한 계정이 없어서 탈퇴하지 않아도 돼요.',
    CODE_TOO_SOON:
      '방금 보낸 인증번호를 입력해 주세요. {{seconds}}초 뒤에 다시 받을 수 있어요.',
    CODE_USED_UP:
      '앞서 받은 인증번호는 더 쓸 수 없어요. {{seconds}}초 뒤에 새로 받을 수 있어요.',
    CODE_DELAYED:
      '문자를 아직 보내는 중이에요. 도착하면 입력하고, 오지 않으면 1분 뒤에 다시 받아 주세요.',
    CODES_PER_NUMBER:
      '인증번호는 하루 {{limit}}번까지 받을 수 있어요. 내일 다시 시도해 주세요.',
    CODES_PER_ADDRESS:
      '이 네트워크에서 인증 요청이 너무 많았어요. 다른 네트워크에서 시도해 주세요.',
    CODES_ABROAD_PER_ADDRESS:
      '이 네트워크에서 해외 번호 인증 요청이 너무 많았어요. 다른 네트워크에서 시도해 주세요.',
    TEXTS_ABROAD:
      '오늘은 해외 번호로 문자를 보낼 수 없어요. 국내 번호가 있다면 그 번호를 써 주세요.',
    TEXT_NOT_SENT: '문자를 보내지 못했어요. 잠시 후 다시 시도해 주세요.',
    CODE_WRONG: '인증번호가 맞지 않아요. {{left}}번 더 입력할 수 있어요.',
    CODE_LOCKED: '여러 번 틀렸어요. 인증번호를 다시 받아 주세요.',
    CODE_EXPIRED: '만료된 인증번호예요. 다시 받아 주세요.',
    GUARDIAN_NEEDED:
      '만 14세 미만은 보호자가 동의해야 이용할 수 있어요. 앱에서 보호자에게 동의를 요청해 주세요.',
    GUARDIAN_IS_SELF: '내 번호가 아닌 보호자의 번호를 입력해 주세요.',
    GUARDIAN_ASKS:
      '동의 요청은 하루 {{limit}}번까지 보낼 수 있어요. 내일 다시 시도해 주세요.',
    GUARDIAN_ASKED:
      '오늘은 이 번호로 동의 요청을 더 보낼 수 없어요. 내일 다시 시도해 주세요.',
    GUARDIAN_NAME_MISSING: '보호자 이름을 입력해 주세요.',
  },
  texts: {
    signInCode:
      '[교통카드 잔액] 인증번호 {{code}}. 다른 사람에게 알려 주지 마세요.',
    guardianAsk:
      '[교통카드 잔액] 만 14세 미만 회원({{child}})이 가입을 위해 보호자 동의를 요청했어요. 모르는 번호라면 무시해 주세요. {{link}}',
    guardianAgreed:
      '[교통카드 잔액] {{child}} 회원의 법정대리인 동의를 확인했어요. 동의 내용 확인과 철회: {{link}}',
  },
};
