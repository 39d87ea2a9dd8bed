import { createIdValidator, createStatusValidator } from './responseValidators';

export function requestSignInCode(client, { email }) {
  return client.sendRequest({
    method: 'post',
    url: '/auth/start',
    data: { email },
    isValidResponse: createStatusValidator(202),
  });
}

/** @returns {Promise<{token: string, user: import('./types').User}>} */
export function verifySignInCode(client, { email, code }) {
  return client.sendRequest({
    method: 'post',
    url: '/auth/verify',
    data: { email, code },
    isValidResponse: ({ data }) => Boolean(data?.token && data.user?.id),
  });
}

/** @returns {Promise<import('./types').User>} */
export function fetchCurrentUser(client, userId) {
  return client.sendRequest({ url: '/auth/me', isValidResponse: createIdValidator(userId) });
}

export function revokeSession(client) {
  return client.sendRequest({
    method: 'post',
    url: '/auth/sign-out',
    isValidResponse: createStatusValidator(204),
  });
}
