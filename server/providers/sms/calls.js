import { providerCall } from '../ask.js';
import { fitForCarriers } from './encoding.js';

const send = providerCall('sms', 'send');

export const sendSms = (ctx, { to, text }) =>
  send(ctx, { to, ...fitForCarriers(text) });
