import { ko as business } from '../../../core/text/business.js';

export default {
  business,
  cannotOpen: '페이지를 열지 못했어요.',
  title: '설정',
  guest: '로그인해 주세요',
  guestHint: '충전, 쇼핑, 지갑을 이용할 수 있어요.',
  signIn: '로그인',
  joined: '{{date}} 가입',
  groups: { services: '서비스', app: '앱', account: '계정' },
  vouchers: '내 교환권',
  rewards: '적립금',
  language: '언어',
  followPhone: '휴대폰 설정에 맞춤',
  version: '버전',
  logs: {
    clear: '로그 삭제',
    size: '{{kilobytes}}KB 사용 중',
    cleared: '로그를 삭제했어요',
    failed: '로그를 삭제하지 못했어요. 다시 시도해 주세요.',
  },
  name: {
    title: '이름 변경',
    label: '내 이름',
    none: '설정 안 함',
    hint: '홈 화면에 보이고, 충전을 요청할 때 미리 채워져요.',
  },
  signOut: {
    action: '로그아웃',
    title: '로그아웃할까요?',
    methodsEnd:
      '이 휴대폰에서 저장한 결제 수단은 삭제되고, 그 수단으로 주던 교통비 용돈도 중단돼요.',
    offline:
      '앱이 인터넷에 다시 연결되면 이 휴대폰에서 저장한 결제 수단이 삭제되고, 그 수단으로 주던 교통비 용돈도 중단돼요.',
    cardsStay:
      '카드와 이용 내역은 이 휴대폰에 남아요. 휴대폰을 다른 사람에게 넘긴다면 함께 지워 주세요.',
    waiting: {
      ready:
        '결제한 {{amount, won}}이 아직 충전되지 않았어요. 먼저 카드를 대 주세요. 충전하지 않으면 환불돼요.',
      unconfirmed:
        '{{amount, won}}이 카드에 반영됐는지 아직 확인되지 않았어요. 로그인한 상태에서만 확인할 수 있어요.',
      checking:
        '{{amount, won}} 결제가 아직 끝나지 않았어요. 결과는 다시 로그인하면 볼 수 있어요.',
      issuing:
        '교환권 {{amount, won}}어치를 발급하고 있어요. 번호는 다시 로그인하면 볼 수 있어요.',
    },
    unsent:
      '아직 동기화되지 않은 지갑 변경 내용이 있어요. 이 휴대폰에 남겨 두었다가 다시 로그인하면 동기화할게요.',
    andErase: '카드 내역 지우고 로그아웃',
    erase: {
      title: '카드와 이용 내역을 지울까요?',
      message:
        '카드 {{cards}}장의 이용 내역은 이 휴대폰에만 있어서 다시 로그인해도 돌아오지 않아요. 카드 잔액은 그대로예요.',
      confirmLabel: '지우기',
    },
    notErased: '카드를 지우지 못해서 로그아웃하지 않았어요.',
    done: '로그아웃했어요',
  },
  deletion: {
    title: '회원 탈퇴',
    unfetched: '계정 정보를 불러오지 못했어요',
    lost: '탈퇴하면 사라져요',
    rewardCash: '적립금',
    walletItems: '지갑 항목',
    cards: '저장한 카드와 이용 내역',
    requestsSent: '보낸 충전 요청',
    codesTexted:
      '쓰지 않은 교환권 {{vouchers}}장은 번호를 문자로 보내 드려요. 탈퇴해도 쓸 수 있어요.',
    issuing:
      '결제한 교환권 {{amount, won}}어치가 아직 발급 중이에요. 발급되면 번호를 문자로 보내 드려요.',
    recordsStay:
      '저장한 결제 수단은 삭제되고 교통비 용돈은 중단돼요. 결제 기록은 이름과 번호를 지운 채로 보관해요.',
    others: '알아 두세요',
    balancesStay: '이미 카드에 충전된 잔액은 그대로예요.',
    refunds: '결제 후 아직 충전되지 않은 금액은 결제한 분께 환불돼요.',
    refundOf:
      '아직 충전되지 않은 {{amount, won}}은 결제한 분께 환불돼요. 내 적립금으로 낸 금액은 돌려받을 수 없어요.',
    declined: '받은 요청 중 결제하지 않은 {{requests}}건은 거절 처리돼요.',
    giftsStay: '보낸 선물은 유효기간까지 쓸 수 있어요.',
    unsettled: {
      title: '먼저 카드를 조회해 주세요',
      action: '지금 카드 조회하기',
      message:
        '{{amount, won}}이 카드에 반영됐는지 아직 확인되지 않았어요. 카드를 대서 확인하지 않으면 환불받지 못할 수 있어요.',
    },
    question: '정말 탈퇴할까요?',
    final: '탈퇴하면 되돌릴 수 없어요.',
    finalUnsettled:
      '확인되지 않은 {{amount, won}}은 환불받지 못할 수 있어요. 탈퇴하면 되돌릴 수 없어요.',
    confirm: '탈퇴',
    busy: '탈퇴 처리 중이에요',
    done: '탈퇴가 완료됐어요',
    erased: {
      CLEAN: '이 휴대폰에 있던 카드, 이용 내역, 지갑도 지웠어요.',
      LEFTOVERS:
        '휴대폰의 데이터 일부를 지우지 못했어요. 앱을 다시 설치하면 지워져요.',
    },
    failed: '탈퇴가 확인되지 않았어요',
    unconfirmed:
      '서버 응답이 없어 이 휴대폰에서는 아무것도 지우지 않았어요. 탈퇴가 처리됐다면 인터넷에 다시 연결될 때 지워져요.',
  },
};
