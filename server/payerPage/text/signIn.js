// `entry` says why the number is asked for, and each site has its own.
export const en = {
  signIn: {
    phone: 'Your mobile number',
    codeTitle: 'Enter the code',
    sentTo: 'We texted it to',
    sendingTo: 'We are still trying to text it to',
    codeBand: 'Never share this code',
    resend: 'Send a new code',
    resent: 'We sent a new code. The earlier one no longer works.',
    unsure: 'Not sure about this page? Call our support line',
  },
  entry: {
    title: 'Confirm your number',
    text: 'Transit Card Balance recharges transit cards. Only the person who was asked to pay can see a request. You do not need the app.',
    band: 'The number that got the text',
    agreement:
      'Confirming makes an account for this number, if it has none. By continuing you confirm that you are 14 or older, and agree to:',
    send: 'Agree and text me a code',
    verify: 'See the request',
  },
};

export const ko = {
  signIn: {
    phone: '내 휴대폰 번호',
    codeTitle: '인증번호를 입력해 주세요',
    sentTo: '이 번호로 문자를 보냈어요',
    sendingTo: '이 번호로 문자를 보내는 중이에요',
    codeBand: '인증번호는 아무에게도 알려 주지 마세요',
    resend: '인증번호 다시 받기',
    resent: '인증번호를 다시 보냈어요. 새 인증번호를 입력해 주세요.',
    unsure: '의심스러우면 고객센터로 확인해 주세요',
  },
  entry: {
    title: '휴대폰 번호를 확인할게요',
    text: '‘교통카드 잔액’은 교통카드를 충전하는 서비스예요. 요청은 결제할 분만 볼 수 있고, 앱은 설치하지 않아도 돼요.',
    band: '요청을 받은 번호',
    agreement:
      '처음 인증하는 번호는 회원으로 가입돼요. 계속하면 만 14세 이상임을 확인하고 아래 내용에 동의하게 돼요.',
    send: '동의하고 인증번호 받기',
    verify: '요청 확인하기',
  },
};
