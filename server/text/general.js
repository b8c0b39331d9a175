export const statusCodes = {
  BAD_REQUEST: 400,
  BODY_TOO_DEEP: 400,
  KEY_REQUIRED: 400,
  NOT_FOUND: 404,
  KEY_IN_USE: 409,
  KEY_CLOSED: 410,
  BODY_TOO_LARGE: 413,
  TOO_MANY_CALLS: 429,
  SERVER_ERROR: 500,
};

export const en = {
  refusals: {
    BAD_REQUEST: 'The request is not valid: {{cause}}.',
    BODY_TOO_LARGE: 'The request is too large.',
    BODY_TOO_DEEP: 'The request is nested more than {{limit}} levels deep.',
    NOT_FOUND: 'We could not find that.',
    SERVER_ERROR: 'Something went wrong on our side. Try again shortly.',
    TOO_MANY_CALLS: 'Too many requests. Wait a minute, then try again.',
    KEY_REQUIRED: 'This call needs an Idempotency-Key header.',
    KEY_REUSED: 'That Idempotency-Key was already used for another request.',
    KEY_IN_USE: 'This request is still being handled.',
    KEY_CLOSED: 'This request arrived too late and was not carried out.',
  },
};

export const ko = {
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
  },
};
