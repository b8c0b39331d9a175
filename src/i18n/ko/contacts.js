export default {
  open: '연락처에서 선택',
  title: '연락처',
  search: '이름, 초성, 번호로 검색',
  searchExample: '김민수, ㄱㅁㅅ, 1234',
  clear: '검색어 지우기',
  recent: '최근',
  all: '전체 연락처',
  savedAs: '내 연락처: {{name}}',
  denied: '연락처 권한이 꺼져 있어요. 번호를 직접 입력해 주세요.',
  noTexts: '휴대폰 번호 아님',
  labels: { mobile: '휴대폰', home: '집', work: '직장', other: '기타' },
  none: {
    title: '저장된 연락처가 없어요',
    message: '위에 휴대폰 번호를 끝까지 입력해 주세요.',
  },
  noMatch: {
    title: '검색 결과가 없어요',
    message: '이름을 확인하거나 휴대폰 번호를 끝까지 입력해 주세요.',
  },
  failed: {
    title: '연락처를 불러오지 못했어요',
    message: '다시 시도하거나 위에 휴대폰 번호를 입력해 주세요.',
  },
};
