import { onPhoneEvent } from './previewPhone';

export const onForegroundChange = listener =>
  onPhoneEvent('foreground', listener);
