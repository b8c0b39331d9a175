export default {
  title: '로그인',
  headline: '휴대폰 번호로 시작해요',
  lead: '비밀번호 없이 문자 인증만 하면 돼요.',
  expired: {
    title: '로그인이 만료됐어요',
    message:
      '카드와 결제 내역은 그대로예요. 다시 로그인하면 이어서 할 수 있어요.',
  },
  phone: '휴대폰 번호',
  send: '인증번호 받기',
  guest:
    '잔액 조회는 로그인 없이도 할 수 있어요. 조회한 카드는 로그인해도 그대로 남아요.',
  code: {
    headline: '인증번호를 입력해 주세요',
    sentTo: '아래 번호로 6자리 숫자를 보냈어요',
    label: '인증번호 6자리',
    checking: '확인 중',
    resend: '인증번호 다시 받기',
    resendIn: '{{time}} 후 다시 받기',
    resent: '인증번호를 다시 보냈어요',
    changeNumber: '휴대폰 번호 변경',
    safety:
      '인증번호는 누구에게도 알려 주지 마세요. 고객센터에서도 묻지 않아요.',
  },
};
