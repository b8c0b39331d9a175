const inSeoul = options =>
  new Intl.DateTimeFormat('en-GB', { timeZone: 'Asia/Seoul', ...options });

const time = inSeoul({ timeStyle: 'short' });
const dateAndTime = inSeoul({ dateStyle: 'medium', timeStyle: 'short' });

export const formatTime = instant => time.format(new Date(instant));
export const formatDateAndTime = instant =>
  dateAndTime.format(new Date(instant));
