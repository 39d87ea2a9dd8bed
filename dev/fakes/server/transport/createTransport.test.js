import { create as createAxios } from 'axios';

import { createInMemoryServer } from '../createInMemoryServer';

function createDevice() {
  const server = createInMemoryServer();
  const { email } = server.addUser();
  const transport = server.createTransport();
  const client = createAxios({ baseURL: 'https://flarepath.example', adapter: transport.httpAdapter });
  return {
    transport,
    requestCode: () => client.post('/auth/start', { email }),
    hasReachedServer: () => server.getSignInCode(email) !== undefined,
  };
}

describe('the failure switches', () => {
  it('keep an offline request from the server', async () => {
    const { transport, requestCode, hasReachedServer } = createDevice();
    transport.setOffline(true);

    await expect(requestCode()).rejects.toThrow('Network Error');
    expect(hasReachedServer()).toBe(false);
  });

  it('lose a reply after the server has processed the request', async () => {
    const { transport, requestCode, hasReachedServer } = createDevice();
    transport.loseReplies();

    await expect(requestCode()).rejects.toThrow('Network Error');
    expect(hasReachedServer()).toBe(true);
  });

  it('answer with an HTML page behind a captive portal', async () => {
    const { transport, requestCode } = createDevice();
    transport.setCaptivePortal(true);

    expect(await requestCode()).toMatchObject({ status: 200, data: expect.stringContaining('<html>') });
  });

  it('send Retry-After with an injected status', async () => {
    const { transport, requestCode } = createDevice();
    transport.failRequests({ status: 429, retryAfterSeconds: 30 });

    expect(await requestCode()).toMatchObject({ status: 429, headers: { 'retry-after': '30' } });
  });

  it('affect only the requests that the filter selects', async () => {
    const { transport, requestCode } = createDevice();
    transport.failRequests({ status: 500, path: '/actions' });
    transport.failRequests({ status: 503, path: '/auth', skipCount: 1, count: 1 });

    const responses = [await requestCode(), await requestCode(), await requestCode()];

    expect(responses.map((response) => response.status)).toEqual([202, 503, 202]);
  });

  it('close a blocked WebSocket abnormally', async () => {
    const { transport } = createDevice();
    transport.setWebSocketBlocked(true);

    const closeEvent = await new Promise((resolve) => {
      transport.createWebSocket('wss://flarepath.example/airports/1/changes').onclose = resolve;
    });

    expect(closeEvent.code).toBe(1006);
  });
});
