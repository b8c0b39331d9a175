import en from '../../i18n/en/support';
import ko from '../../i18n/ko/support';

test.each([en, ko])(
  'no answer has a figure of its own to fall out of date',
  ({ faq }) => {
    const answers = Object.values(faq).map(({ answer }) => answer);

    expect(answers.filter(answer => /\d/.test(answer))).toEqual([]);
  },
);
