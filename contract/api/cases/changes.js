import { waitUntil } from '@dev/stack/waitUntil';

import { createTorque, storeFault } from '../requests';

const EVENT_TIMEOUT_MS = 10_000;

export function describeChanges(api) {
  async function getFeedPage(since) {
    return (await api.engineer.get(`${api.airportPath}/lights`, { params: { since } })).data;
  }

  async function changeLight() {
    return (await api.engineer.post('/actions', createTorque(api.takeLight()))).data.light;
  }

  describe('the light feed', () => {
    it('starts with every light', async () => {
      const page = await getFeedPage();

      expect(page.items).toHaveLength(200);
      expect(page.hasMore).toBe(false);
    });

    it("returns the register's values", async () => {
      const { items } = await getFeedPage();

      expect(items.find((light) => light.code === 'L-1')).toMatchObject({
        lat: 53,
        lon: -2,
        serial: 'SN-1',
        installDate: '2020-05-01',
        requiredTorqueNm: 40,
        torqueNever: false,
        faultState: 'none',
        decommissionedAt: null,
      });
    });

    it('is empty and keeps its cursor when nothing changed', async () => {
      const { cursor, datasetId, latestChanges } = await getFeedPage();

      expect(await getFeedPage(cursor)).toEqual({
        items: [],
        cursor,
        hasMore: false,
        datasetId,
        latestChanges,
      });
    });

    it("names the fault feed's latest change", async () => {
      const fault = await storeFault(api, 'open');

      expect((await getFeedPage()).latestChanges.faults).toBe(fault.updatedAt);
    });

    it('returns only the lights that changed after the cursor', async () => {
      const { cursor } = await getFeedPage();

      const light = await changeLight();

      expect(await getFeedPage(cursor)).toMatchObject({ items: [light], cursor: light.updatedAt });
    });
  });

  describe('the change WebSocket', () => {
    let socket;

    /** Returns an object that collects the messages received and the close code. */
    function connectSocket(token) {
      const events = { messages: [], closeCode: null };
      const url = `${api.backend.url.replace('http', 'ws')}${api.airportPath}/changes`;
      socket = api.backend.transport.createWebSocket(url);
      socket.onopen = () => socket.send(JSON.stringify({ token }));
      socket.onmessage = ({ data }) => events.messages.push(JSON.parse(data));
      socket.onclose = ({ code }) => {
        events.closeCode = code;
      };
      return events;
    }

    function waitForEvent(getValue) {
      return waitUntil(getValue, { description: 'a WebSocket event', timeoutMs: EVENT_TIMEOUT_MS });
    }

    afterEach(() => socket.close());

    it('sends a cursor once subscribed, and then the rows of each change', async () => {
      const { messages } = connectSocket(api.tokens.engineer);
      await waitForEvent(() => messages[0]?.cursor);

      const light = await changeLight();

      await waitForEvent(() => messages.at(-1).cursor >= light.updatedAt);
      expect(messages.at(-1)).toEqual({
        cursor: light.updatedAt,
        datasetId: (await getFeedPage()).datasetId,
        changes: { lights: [light], faults: [], inspectionRounds: [] },
      });
    });

    it.each([
      [4401, 'an invalid token', () => 'not-a-token'],
      [4404, "another organisation's token", () => api.tokens.outsider],
    ])('closes with %d and sends nothing for %s', async (closeCode, _name, getToken) => {
      const events = connectSocket(getToken());

      await waitForEvent(() => events.closeCode);

      expect(events).toEqual({ messages: [], closeCode });
    });
  });
}
