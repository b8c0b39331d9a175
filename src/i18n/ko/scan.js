export default {
  title: '카드 조회',
  done: '카드를 읽었어요',
  unfinished: '끝까지 처리하지 못했어요',
  notSaved: '이용 내역을 끝까지 읽지 못해 저장하지 않았어요.',
  noBalance: '표시할 잔액이 없어요',
  pending: {
    load: '대기 중인 충전을 찾았어요',
    debit: '끝나지 않은 상품 결제가 있어요',
    keepStill: '마무리할 때까지 카드를 떼지 말아 주세요.',
    offline: '아직 충전하지 않은 금액이 있어요',
    offlineHint:
      '인터넷에 연결하고 카드를 다시 대 주세요. 결제한 금액은 그대로 있어요.',
    offlineDebit: '확인할 상품 결제가 있어요',
    unknownDebit: '상품 결제를 아직 확인하지 못했어요',
    unknownDebitHint: '카드를 다시 대 주세요. 두 번 결제되지 않아요.',
    bought: '상품 결제가 완료됐어요',
    seeCard: '카드 보기',
  },
  paused: {
    OFF: {
      title: 'NFC를 켜면 바로 시작해요',
      message: '설정에서 NFC를 켜고 돌아와 주세요.',
    },
    UNSUPPORTED: {
      title: 'NFC가 있는 휴대폰이 필요해요',
      message: '카드 번호만으로는 조회할 수 없어요.',
    },
  },
  errors: {
    CARD_MOVED: {
      title: '카드가 움직였어요. 다시 대 주세요',
      hint: '다 읽을 때까지 카드를 떼지 말아 주세요.',
    },
    CARD_UNSUPPORTED: {
      title: '지원하지 않는 카드예요',
      hint: '교통카드 한 장만 대 주세요. 구형 카드와 일부 후불 카드는 읽을 수 없어요.',
    },
    NFC_TIMEOUT: {
      title: '카드를 찾지 못했어요',
      hint: '두꺼운 케이스나 케이스 안의 다른 카드를 빼 보세요. 인식 위치는 휴대폰마다 달라요.',
    },
    NFC_CANCELLED: {
      title: '읽기를 멈췄어요',
      hint: '카드가 준비되면 다시 시도해 주세요.',
    },
    NFC_EXPIRED: {
      title: '시간이 너무 오래 걸렸어요',
      hint: '인터넷 연결을 확인하고 카드를 다시 대 주세요.',
    },
    NFC_BUSY: {
      title: '다른 앱이 NFC를 쓰고 있어요',
      hint: '결제 앱을 닫고 다시 시도해 주세요.',
    },
    UNKNOWN: {
      title: '카드를 읽지 못했어요',
      hint: '카드에는 아무 영향이 없어요. 다시 시도해 주세요.',
    },
  },
};
