export function expectError(response, status, code, message) {
  expect(response.data).toMatchObject({ code, message, detail: expect.any(String) });
  expect(response.status).toBe(status);
}
