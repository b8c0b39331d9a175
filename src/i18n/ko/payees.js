export default {
  title: '내가 충전해 주는 사람',
  payers: '내 카드를 충전해 주는 분',
  both: '가족·친구',
  empty: {
    title: '아직 아무도 없어요',
    message:
      '요청을 한 번 결제해 주면, 그다음부터는 먼저 충전해 주거나 교통비 용돈을 정해 줄 수 있어요.',
  },
  listFailed: '목록을 불러오지 못했어요',
  gone: {
    title: '목록에서 삭제된 분이에요',
    message: '다음 요청을 결제하면 다시 추가돼요.',
  },
  thisMonth: '이번 달 결제 금액',
  monthTotal: '이번 달 {{monthTotal, won}}',
  payments: '결제 내역',
  send: {
    short: '보내기',
    next: '다음',
    to: '{{who}}에게 교통비 보내기',
    title: '교통비 보내기',
    terms:
      '상대방이 문자를 받고 휴대폰에 카드를 대면 충전돼요. 하루 안에 충전하지 않으면 환불해 드려요.',
    toSave:
      '결제 수단은 결제할 때 저장돼요. 교통비를 한 번 보내고 나면 용돈을 정할 수 있어요.',
  },
  name: {
    edit: '이름 바꾸기',
    label: '내가 부르는 이름',
    hint: '목록과 충전 내역, 영수증에서 나에게만 보여요.',
  },
  allowance: {
    title: '교통비 용돈',
    pitch: '월 한도를 정해 두면 이 카드의 충전 요청이 자동으로 바로 결제돼요.',
    set: '용돈 정하기',
    change: '변경',
    left: '이번 달 {{left, won}} 남음',
    used: '{{monthlyLimit, won}} 중 {{used, won}} 사용',
    short: '용돈 {{left, won}} 남음',
    from: '{{who}}에게 받는 교통비 용돈',
    paidFrom: '결제 수단: {{label}}',
    none: '정해 둔 용돈 없음',
    limit: '월 한도',
    usedHint: '이번 달에 {{used, won}}을 썼어요.',
    terms:
      '이 카드로 오는 {{who}}의 요청은 한도 안에서 바로 결제하고, 그때마다 문자로 알려 드려요. 한도는 매월 1일에 새로 시작해요. 로그아웃하거나 결제 수단을 삭제하면 용돈도 중단돼요.',
    unlock: '매월 {{monthlyLimit, won}}까지 자동 결제',
    save: '한도 저장',
    saved: '용돈 한도를 저장했어요',
  },
  actions: {
    stop: {
      label: '중단',
      title: '용돈을 중단할까요?',
      message: '이제 {{who}}의 요청은 직접 결제해야 해요.',
      confirm: '중단하기',
      done: '용돈을 중단했어요',
    },
    remove: {
      label: '목록에서 삭제',
      title: '{{who}}의 카드를 목록에서 삭제할까요?',
      message:
        '용돈이 중단되고, 이 카드로 교통비를 보낼 수 없어요. 요청은 계속 받을 수 있어요.',
      confirm: '삭제하기',
      done: '삭제했어요',
    },
    leave: {
      label: '삭제',
      title: '{{who}}에게서 교통비를 그만 받을까요?',
      message:
        '용돈이 중단되고, 이분이 먼저 교통비를 보낼 수 없어요. 요청은 계속 보낼 수 있어요.',
      confirm: '그만 받기',
      done: '목록에서 삭제했어요',
    },
  },
};
