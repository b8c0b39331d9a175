export default {
  title: '충전',
  continue: '다음',
  ask: '대신 결제 요청하기',
  onto: '{{card}}에 {{amount}} 충전',
  afterWaiting: '충전 대기 중인 {{amount}}도 더한 금액이에요.',
  noNfc: {
    OFF: {
      title: 'NFC가 꺼져 있어요',
      message:
        'NFC를 켜고 카드를 대야 충전이 끝나요. 24시간 안에 충전하지 않으면 자동으로 환불돼요.',
    },
    UNSUPPORTED: {
      title: '이 휴대폰으로는 충전할 수 없어요',
      message:
        'NFC가 있는 휴대폰에서 로그인하고 카드를 대야 해요. 24시간 안에 충전하지 않으면 자동으로 환불돼요.',
    },
    anyway: '먼저 결제하기',
  },
  rows: {
    card: '교통카드',
    newBalance: '충전 후 잔액',
    charged: '결제 금액',
    paidBy: '결제한 사람',
    someoneElse: '요청받은 분',
    remainder: '상품권 남은 금액',
    refundAt: '자동 환불 예정',
    paidAt: '결제 일시',
    reference: '승인 번호',
  },
  load: {
    title: '카드에 충전',
    paid: '결제 완료 · 충전 금액 {{amount}}',
    hold: '카드를 다시 대 주세요',
    holdHint: '{{card}} 카드를 휴대폰 뒷면에 대고 잠시만 기다려 주세요.',
    writing: '충전 중이에요. 떼지 마세요',
    writingHint: '1~2초면 끝나요.',
    unknown: '충전됐는지 아직 알 수 없어요',
    unknownHint:
      '결제한 돈은 안전해요. 카드를 다시 대 주세요. 두 번 충전되지 않아요.',
    failed: '아직 충전되지 않았어요',
    wrongCard: '다른 카드예요',
    wrongCardHint: '이 카드에는 충전하지 않았어요. {{card}} 카드를 대 주세요.',
    confirming: '충전 결과를 확인하고 있어요',
    confirmingHint:
      '카드는 이제 떼도 돼요. 인터넷에 연결되면 자동으로 마무리돼요.',
    paused: '결제한 돈은 안전해요',
    pausedHint: '나중에 이 카드를 조회하기만 해도 충전돼요.',
    again: '카드 다시 태그',
    later: '나중에 충전하기',
  },
  states: {
    CREATED: {
      badge: '결제 확인 중',
      title: '결제를 확인하고 있어요',
      note: '다시 결제하지 않아도 돼요. 결제가 끝나지 않으면 돈은 나가지 않아요.',
    },
    PAID: {
      badge: '충전 대기',
      title: '카드를 대면 충전돼요',
      titlePayer: '결제를 마쳤어요',
      note: '결제는 끝났어요. 휴대폰에 카드를 대 주세요.',
      notePayer: '요청한 분이 휴대폰에 카드를 대면 충전돼요.',
    },
    LOADING: {
      badge: '확인 필요',
      title: '충전을 아직 확인하지 못했어요',
      note: '결제한 돈은 안전해요. 카드를 다시 대 주세요. 두 번 충전되지 않아요.',
      notePayer:
        '결제한 돈은 안전해요. 요청한 분이 카드를 다시 대면 마무리돼요.',
    },
    LOADED: { badge: '충전 완료', title: '충전이 끝났어요', note: '' },
    FAILED: {
      badge: '결제 실패',
      title: '결제되지 않았어요',
      note: '돈은 나가지 않았어요.',
    },
    REFUNDING: {
      badge: '환불 중',
      title: '환불하고 있어요',
      note: '결제한 수단으로 돌려드리고 있어요.',
      noteRequester: '결제한 분께 환불하고 있어요.',
    },
    REFUNDED: {
      badge: '환불 완료',
      title: '환불됐어요',
      note: '카드에 충전되지 않아 결제한 수단으로 돌려드렸어요.',
      noteRequester: '카드에 충전되지 않아 결제한 분께 환불했어요.',
    },
    OPERATOR: {
      badge: '담당자 확인 중',
      title: '담당자가 확인하고 있어요',
      note: '자동으로 처리하지 못했어요. 담당자가 충전 여부를 확인하거나 환불해 드릴게요.',
    },
  },
  rewardBack: '이 중 {{amount}}은 적립금으로 환불돼요.',
  loadNow: '지금 충전하기',
  support: '고객센터 문의',
  cancel: {
    action: '취소하고 환불받기',
    title: '충전을 취소할까요?',
    message:
      '카드에 충전하지 않고, {{amount}} 전액을 결제한 수단으로 바로 돌려드려요.',
    keep: '그대로 두기',
  },
  list: {
    title: '충전 내역',
    roles: { PAYER: '대신 결제', REQUESTER: '받은 충전' },
    empty: {
      title: '아직 충전 내역이 없어요',
      message: '충전하면 영수증과 진행 상황을 여기서 볼 수 있어요.',
    },
  },
  banners: {
    PAID: {
      title: '{{amount}} 충전이 기다리고 있어요',
      message: '{{card}} · {{when}}까지 충전하지 않으면 환불돼요.',
    },
    LOADING: {
      title: '{{amount}} 충전을 확인해 주세요',
      message: '결제한 돈은 안전해요. {{card}} 카드를 다시 대 주세요.',
    },
    see: '자세히 보기',
    more: '{{number}}건 더 있어요',
    debit: {
      title: '상품 결제를 마무리해 주세요',
      message:
        '카드를 다시 대면 {{name}} 구매가 마무리돼요. 두 번 결제되지 않아요.',
    },
    voucher: {
      title: '교환권을 발급하고 있어요',
      message: '{{name}} 결제는 끝났어요.',
    },
    found: {
      PENDING: {
        title: '결제를 확인하고 있어요',
        message: '다시 결제하지 않아도 돼요. 결과는 여기서 알려 드려요.',
      },
      MADE: {
        title: '결제가 완료됐어요',
        message: '다시 결제하지 않아도 돼요.',
      },
      FAILED: { title: '결제되지 않았어요', message: '돈은 나가지 않았어요.' },
    },
  },
};
