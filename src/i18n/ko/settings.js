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
  signOut: {
    action: '로그아웃',
    title: '로그아웃할까요?',
    message:
      '저장한 카드는 이 휴대폰에 남아요. 나머지는 다시 로그인하면 그대로 쓸 수 있어요.',
    unsent:
      '아직 동기화되지 않은 지갑 변경 내용이 있어요. 이 휴대폰에 남겨 두었다가 다시 로그인하면 동기화할게요.',
    busy: '로그아웃하고 있어요',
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
    ownVouchers: '쓰지 않은 내 교환권',
    copyCodes:
      '내 교환권에서 번호를 먼저 복사해 두세요. 탈퇴해도 쓸 수 있지만 앱에서는 다시 볼 수 없어요.',
    others: '알아 두세요',
    balancesStay: '이미 카드에 충전된 잔액은 그대로예요.',
    refunds: '결제 후 아직 충전되지 않은 금액은 결제한 분께 환불돼요.',
    refundOf:
      '충전 대기 중인 {{amount}}은 결제한 분께 환불돼요. 내 적립금으로 낸 금액은 돌려받을 수 없어요.',
    declined: '결제를 기다리는 받은 요청 {{requests}}건은 거절 처리돼요.',
    giftsStay: '보낸 선물은 유효기간까지 쓸 수 있어요.',
    unsettled: {
      title: '먼저 카드를 조회해 주세요',
      message:
        '{{amount}}이 카드에 반영됐는지 아직 확인되지 않았어요. 카드를 대서 확인하지 않으면 환불받을 수 없어요.',
    },
    question: '정말 탈퇴할까요?',
    final: '탈퇴하면 되돌릴 수 없어요.',
    confirm: '탈퇴',
    busy: '탈퇴 처리 중이에요',
    done: '탈퇴가 완료됐어요',
    leftovers:
      '탈퇴는 완료됐지만 휴대폰의 데이터 일부를 지우지 못했어요. 앱을 다시 설치하면 지워져요.',
    failed: '탈퇴가 확인되지 않았어요',
    unconfirmed:
      '서버 응답이 없어 이 휴대폰에서는 아무것도 지우지 않았어요. 인터넷 연결을 확인하고 다시 시도해 주세요.',
  },
};
