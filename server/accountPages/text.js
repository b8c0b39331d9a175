import payers from '../payerPage/text/index.js';

const site = (en, ko) => ({
  en: {
    ...en,
    problems: {
      ...payers.en.problems,
      again: 'Open the page again',
      stale: {
        ...payers.en.problems.stale,
        text: 'It was open too long, or cookies are off, so the form was not accepted.',
      },
    },
  },
  ko: {
    ...ko,
    problems: {
      ...payers.ko.problems,
      again: '페이지 다시 열기',
      stale: {
        ...payers.ko.problems.stale,
        text: '페이지를 오래 열어 두었거나 쿠키가 꺼져 있어서 처리하지 않았어요.',
      },
    },
  },
});

export const deletion = site(
  {
    header: 'Delete account',
    entry: {
      title: 'Delete your account',
      text: 'Confirm the number of your Transit Card Balance account. Nothing is deleted until you have seen what you would lose.',
      band: "The account's number",
      send: 'Text me a code',
      verify: 'Continue',
    },
    stakes: {
      title: 'Delete this account?',
      text: 'This cannot be undone.',
      unconfirmed: amount =>
        `We do not know yet whether ${amount} went through on your card. Hold the card to the phone in the app first, or it may not be refunded.`,
      lost: 'What you will lose',
      rewardCash: 'Reward cash',
      requestsSent: 'Requests you sent',
      others: 'What else happens',
      codesTexted: count =>
        `The codes of your unused vouchers (${count}) are texted to you. They stay valid.`,
      toRefund: amount =>
        `${amount} is paid and not loaded. It is refunded to whoever paid, except any part that came from your reward cash.`,
      issuing: amount =>
        `You paid ${amount} for vouchers that have no code yet. Each code is texted when it is ready.`,
      always: [
        'Your wallet, saved payment methods and allowances are deleted.',
        'A phone that is signed in erases its cards and rides when it next connects.',
        'Money already on a card stays there, and gifts you sent stay valid.',
        'Payment records stay, without your name or numbers.',
      ],
      confirm: 'Delete my account',
    },
    deleted: {
      title: 'Your account is deleted',
      text: 'You can still check a card in the app, with no account.',
    },
  },
  {
    header: '회원 탈퇴',
    entry: {
      title: '탈퇴할 계정을 확인할게요',
      text: '‘교통카드 잔액’에 가입한 번호를 인증해 주세요. 사라지는 내용을 확인한 뒤에 탈퇴할 수 있어요.',
      band: '가입한 번호',
      send: '인증번호 받기',
      verify: '다음',
    },
    stakes: {
      title: '정말 탈퇴할까요?',
      text: '탈퇴하면 되돌릴 수 없어요.',
      unconfirmed: amount =>
        `${amount}이 카드에 반영됐는지 아직 확인되지 않았어요. 먼저 앱에서 카드를 대 주세요. 그대로 탈퇴하면 환불받지 못할 수 있어요.`,
      lost: '탈퇴하면 사라져요',
      rewardCash: '적립금',
      requestsSent: '보낸 충전 요청',
      others: '알아 두세요',
      codesTexted: count =>
        `쓰지 않은 교환권 ${count}장은 번호를 문자로 보내 드려요. 탈퇴해도 쓸 수 있어요.`,
      toRefund: amount =>
        `아직 충전되지 않은 ${amount}은 결제한 분께 환불돼요. 내 적립금으로 낸 금액은 돌려받을 수 없어요.`,
      issuing: amount =>
        `결제한 교환권 ${amount}어치가 아직 발급 중이에요. 발급되면 번호를 문자로 보내 드려요.`,
      always: [
        '지갑, 저장한 결제 수단, 교통비 용돈 설정이 삭제돼요.',
        '로그인한 휴대폰의 카드와 이용 내역은 다음에 인터넷에 연결될 때 지워져요.',
        '이미 충전된 카드 잔액과 보낸 선물은 그대로 쓸 수 있어요.',
        '결제 기록은 이름과 번호를 지운 채로 보관해요.',
      ],
      confirm: '탈퇴하기',
    },
    deleted: {
      title: '탈퇴가 완료됐어요',
      text: '잔액 조회는 계정 없이도 앱에서 계속 할 수 있어요.',
    },
  },
);

export const guardian = site(
  {
    header: "Guardian's consent",
    childPhone: "Child's number",
    guardianName: "Guardian's name",
    asked: {
      title: 'May your child have an account?',
      text: 'With a Transit Card Balance account they can recharge a transit card, ask you to pay for it, and buy vouchers. Under 14, that needs your consent. Agreeing costs nothing.',
      agreement:
        "By agreeing you confirm that you are this child's parent or legal guardian, and accept for them:",
      agree: 'Agree',
      refuse: 'Do not agree',
    },
    agreed: {
      title: 'You have agreed',
      text: 'Your child can use their account. Keep this link: you can withdraw here at any time.',
      at: 'Agreed',
      refuse: 'Withdraw my consent',
    },
    refused: {
      title: 'Your child does not have your consent',
      text: 'They cannot recharge, ask or buy until a guardian agrees. They can still check a card.',
    },
    ended: {
      title: 'This link no longer works',
      text: 'It was declined or withdrawn, it expired, or a newer one was sent. Your child can ask again from the app.',
    },
  },
  {
    header: '보호자 동의',
    childPhone: '자녀 휴대폰 번호',
    guardianName: '보호자 이름',
    asked: {
      title: '자녀의 가입에 동의하시나요?',
      text: '‘교통카드 잔액’에 가입하면 교통카드 충전, 충전 요청, 교환권 구매를 할 수 있어요. 만 14세 미만은 보호자 동의가 필요하고, 동의만으로는 결제되지 않아요.',
      agreement: '자녀의 법정대리인으로서 아래 내용에 동의해요.',
      agree: '동의하기',
      refuse: '동의하지 않기',
    },
    agreed: {
      title: '동의가 완료됐어요',
      text: '이제 자녀가 서비스를 이용할 수 있어요. 이 링크에서 언제든 철회할 수 있어요.',
      at: '동의 일시',
      refuse: '동의 철회하기',
    },
    refused: {
      title: '동의하지 않은 것으로 처리했어요',
      text: '보호자가 동의할 때까지 자녀는 잔액 조회만 할 수 있어요.',
    },
    ended: {
      title: '더 이상 쓸 수 없는 링크예요',
      text: '거절 또는 철회했거나, 기한이 지났거나, 새 링크를 보냈어요. 자녀가 앱에서 다시 요청할 수 있어요.',
    },
  },
);

export const policies = site(
  {
    header: 'Terms and privacy',
    sample: {
      title: 'This test server has no policies',
      text: "A real service links here to its operator's own terms and privacy policy.",
    },
  },
  {
    header: '약관 및 정책',
    sample: {
      title: '테스트 서버에는 약관이 없어요',
      text: '실제 서비스에서는 운영사의 이용약관과 개인정보 처리방침이 열려요.',
    },
  },
);
