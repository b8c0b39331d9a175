export default {
  title: '카드만 대면\n잔액이 바로 보여요',
  message: '교통카드 잔액과 승하차 내역을 확인하고, 그 자리에서 충전하세요.',
  permissions: '접근 권한 안내',
  continue: '시작하기',
  phone: {
    name: '전화',
    purpose: '가입, 결제, 적립금, 고객센터 연결',
    without: '로그인과 결제를 할 수 없어요.',
  },
  contacts: {
    name: '연락처',
    purpose: '충전을 요청하거나 선물할 사람 선택',
    without: '전화번호를 직접 입력해야 해요.',
  },
  storage: {
    name: '저장 공간',
    purpose: '임시 로그 파일 보관',
    without: '앱을 닫으면 로그가 사라져요.',
  },
  required: '(필수)',
  optional: '(선택)',
  allowed: '허용됨',
  refused: '거부됨',
  gate: {
    title: '허용하지 않은 권한이 있어요',
    message:
      '권한이 없으면 일부 서비스가 제한돼요. 잔액과 이용 내역 조회는 그대로 쓸 수 있어요.',
    messageNoNfc: '권한이 없으면 일부 서비스가 제한돼요.',
    continue: '이대로 계속하기',
  },
};
