// Labels for the operator's details, in the app and on the web pages.
export const en = {
  title: 'Business details',
  terms: 'Terms',
  privacy: 'Privacy policy',
  name: 'Company',
  representative: 'Representative',
  registrationNumber: 'Business number',
  mailOrderNumber: 'Mail-order registration',
  address: 'Address',
  phone: 'Support line',
  email: 'Email',
};

export const ko = {
  title: '사업자 정보',
  terms: '이용약관',
  privacy: '개인정보 처리방침',
  name: '상호',
  representative: '대표자',
  registrationNumber: '사업자등록번호',
  mailOrderNumber: '통신판매업 신고번호',
  address: '주소',
  phone: '고객센터',
  email: '이메일',
};
