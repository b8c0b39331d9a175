export const statusCodes = {
  SIGNED_OUT: 401,
  CODE_TOO_SOON: 429,
  CODES_PER_NUMBER: 429,
  CODES_PER_ADDRESS: 429,
  TEXT_NOT_SENT: 503,
};

export const en = {
  refusals: {
    SIGNED_OUT: 'Sign in again to go on.',
    CODE_TOO_SOON: 'We just sent a code. You can ask for another in a minute.',
    CODES_PER_NUMBER:
      'This number has had {{limit}} codes today. Try again tomorrow.',
    CODES_PER_ADDRESS:
      'Too many codes were asked for from this network today. Try another network.',
    TEXT_NOT_SENT: 'We could not send the text. Try again in a minute.',
    CODE_WRONG: 'That code is not right. Tries left: {{left}}.',
    CODE_LOCKED: 'Too many wrong tries. Ask for a new code.',
    CODE_EXPIRED: 'That code is no longer valid. Ask for a new one.',
  },
  texts: {
    signInCode: '[Transit Card] Your sign-in code is {{code}}. Never share it.',
  },
};

export const ko = {
  refusals: {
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
  },
  texts: {
    signInCode:
      '[교통카드 잔액] 인증번호는 {{code}}입니다. 다른 사람에게 알려 주지 마세요.',
  },
};
