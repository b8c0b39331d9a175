export default {
  back: '뒤로',
  close: '닫기',
  cancel: '취소',
  ok: '확인',
  save: '저장',
  done: '완료',
  retry: '다시 시도',
  loading: '불러오는 중',
  failed: '문제가 생겼어요',
  openSettings: '설정 열기',
  notNow: '나중에',
  offline: '오프라인',
  offlineHint: '인터넷 연결을 확인해 주세요.',
  discard: {
    title: '입력한 내용을 지울까요?',
    confirmLabel: '지우기',
    cancelLabel: '계속 입력',
  },
  phoneRefused: {
    title: '전화 권한이 필요해요',
    message:
      '가입, 결제, 적립금, 고객센터를 이용하려면 전화 권한을 허용해 주세요.',
  },
  nfc: {
    UNSUPPORTED: {
      title: '카드를 읽을 수 없는 휴대폰이에요',
      message: 'NFC 기능이 없어요. 받은 충전 요청은 결제할 수 있어요.',
      phoneRefused:
        'NFC 기능이 없어요. 받은 충전 요청을 결제하려면 전화 권한을 허용해 주세요.',
    },
    OFF: {
      title: 'NFC가 꺼져 있어요',
      message: '카드를 조회하려면 NFC를 기본 모드로 켜 주세요.',
      action: 'NFC 설정 열기',
    },
  },
  hold: {
    BACK: {
      title: '카드를 휴대폰 뒷면에 대 주세요',
      hint: '가운데에 바짝 대 주세요. 반응이 없으면 카메라 쪽으로 천천히 올려 보세요.',
    },
    TOP: {
      title: '카드를 휴대폰 뒷면에 대 주세요',
      hint: '카메라 옆, 위쪽 끝에 바짝 대 주세요.',
    },
    reading: {
      title: '카드를 읽고 있어요',
      hint: '카드를 떼지 말고 잠시만 기다려 주세요.',
    },
    secondsLeft: '{{seconds}}초 남음',
  },
  storage: {
    FAILED: {
      title: '저장된 데이터 일부를 열지 못했어요',
      message:
        '지워진 데이터는 없어요. 앱을 껐다 켜 주세요. 그전까지는 변경 내용이 저장되지 않을 수 있어요.',
    },
    NEWER: {
      title: '앱을 업데이트해 주세요',
      message:
        '최신 버전에서 저장한 데이터가 그대로 남아 있어요. 업데이트 전까지는 변경 내용이 저장되지 않을 수 있어요.',
    },
    CORRUPT: {
      title: '저장된 데이터 일부가 손상됐어요',
      message:
        '손상된 데이터를 그대로 두는 동안은 변경 내용이 저장되지 않을 수 있어요.',
      action: '지우고 새로 시작',
    },
    UNSAVED: {
      title: '변경 내용을 저장하지 못했어요',
      message: '앱을 닫기 전에 휴대폰 저장 공간을 확보해 주세요.',
      action: '다시 저장',
    },
    discard: {
      title: '손상된 데이터를 지울까요?',
      message: '열 수 없는 데이터만 지워요. 카드 잔액에는 영향이 없어요.',
      confirmLabel: '지우기',
    },
  },
  dates: {
    months: '1월 2월 3월 4월 5월 6월 7월 8월 9월 10월 11월 12월',
    weekdays: '일 월 화 수 목 금 토',
    withWeekday: '{{date}} {{weekday}}요일',
    today: '오늘',
    yesterday: '어제',
    day: '{{month}} {{day}}일',
    dayOfYear: '{{year}}년 {{month}} {{day}}일',
    monthOfYear: '{{year}}년 {{month}}',
    dayAndTime: '{{day}} {{time}}',
    asOf: '{{when}} 기준',
  },
};
