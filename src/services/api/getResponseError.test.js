import { AxiosHeaders } from 'axios';

import { getResponseError } from './getResponseError';
import { hasItems } from './responseValidators';

const API_ERROR = { code: 'invalid_torque', message: 'The torque is too high.', detail: 'torqueNm=900' };

function classifyResponse(status, data, headers) {
  return getResponseError({ status, data, headers: new AxiosHeaders(headers) }, hasItems);
}

test('a valid body with a success status is no error', () => {
  expect(classifyResponse(200, { items: [] })).toBeNull();
});

test("the API's error keeps its code, message and status", () => {
  expect(classifyResponse(422, API_ERROR)).toMatchObject({
    code: 'invalid_torque',
    message: 'The torque is too high.',
    status: 422,
  });
});

test.each([
  [200, '<html>Sign in to Wi-Fi</html>'],
  [200, { isLoggedIn: false }],
  [401, '<html>Unauthorized</html>'],
  [403, { message: 'Blocked by policy' }],
  [502, '<html>Bad Gateway</html>'],
])('status %i with the foreign body %j counts as unreachable', (status, data) => {
  expect(classifyResponse(status, data)).toMatchObject({ code: 'unreachable', status: null });
});

test.each([
  ['30', 30_000],
  ['Tue, 10 Mar 2026 22:02:00 GMT', 120_000],
  ['0', 0],
  ['soon', 0],
])('Retry-After %j is a delay of %i ms', (value, expectedDelayMs) => {
  const headers = { 'Retry-After': value, Date: 'Tue, 10 Mar 2026 22:00:00 GMT' };
  expect(classifyResponse(429, API_ERROR, headers).retryAfterMs).toBe(expectedDelayMs);
});
