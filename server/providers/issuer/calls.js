import { providerCall } from '../ask.js';

export const issuerCardTypes = providerCall('issuer', 'cardTypes');
export const issuerServes = providerCall('issuer', 'serves');
export const issuerAuthorise = providerCall('issuer', 'authorise');
export const issuerVerifyProof = providerCall('issuer', 'verifyProof');
export const issuerChallenge = providerCall('issuer', 'challenge');
export const issuerVerifyAnswer = providerCall('issuer', 'verifyAnswer');
