import { sessionSchema, standingSchema, type PasswordReset } from '@junk-journal/records';
import type { Requester } from './request';

export const askForResetCode = (request: Requester, email: string) =>
  request({ method: 'POST', path: '/auth/reset-code', body: { email }, anonymous: true });

export const resetPassword = (request: Requester, body: PasswordReset) =>
  request({ method: 'POST', path: '/auth/reset', body, reply: sessionSchema, anonymous: true });

export const deleteAccount = (request: Requester, password: string) =>
  request({ method: 'DELETE', path: '/account', body: { password } });

export const fetchStanding = (request: Requester) =>
  request({ method: 'GET', path: '/subscription', reply: standingSchema });

export const verifyReceipt = (request: Requester, receipt: string) =>
  request({ method: 'POST', path: '/subscription/verify', body: { receipt }, reply: standingSchema });
