import { expectError } from '../expectError';
import { createFaultReport, createRepair, createRequest, createTorque, storeFault } from '../requests';

const EARLIER = '2025-01-05T00:00:00.000Z';
const LATER = '2025-01-07T00:00:00.000Z';

export function describeFaults(api) {
  const closeFault = (client, fault, fields) =>
    client.post(`/faults/${fault.id}/close`, createRequest(fields));
  const reopenFault = (client, fault, fields) =>
    client.post(`/faults/${fault.id}/reopen`, createRequest(fields));
  const postRepair = (fault, overrides) => api.engineer.post('/actions', createRepair(fault, overrides));

  describe('a fault report', () => {
    it('opens the fault and sets the state of its light', async () => {
      expect(await api.engineer.post('/faults', createFaultReport(api.takeLight()))).toMatchObject({
        status: 201,
        data: { fault: { status: 'open', reportedByName: 'Demo Engineer' }, light: { faultState: 'open' } },
      });
    });

    it('appears in the fault feed after the cursor', async () => {
      await storeFault(api, 'open');
      const { cursor } = (await api.engineer.get(`${api.airportPath}/faults`)).data;
      const fault = await storeFault(api, 'resolved');

      const { data } = await api.engineer.get(`${api.airportPath}/faults`, { params: { since: cursor } });

      expect(data.items).toEqual([fault]);
    });
  });

  describe('a linked action', () => {
    it.each([
      [false, 'in_progress', 'in_progress'],
      [true, 'resolved', 'none'],
    ])('with resolvesFault=%p leaves the fault %s', async (resolvesFault, status, faultState) => {
      const { data } = await postRepair(await storeFault(api, 'open'), { resolvesFault });

      expect(data).toMatchObject({ fault: { status }, light: { faultState } });
      expect(data.fault.events[1]).toMatchObject({
        status,
        actionId: data.id,
        note: 'Dried out',
        action: { type: 'repair', complete: true },
      });
    });

    it('never resolves while incomplete', async () => {
      const fault = await storeFault(api, 'open');
      const request = createTorque(
        { id: fault.lightId },
        { torqueNm: 50, faultId: fault.id, resolvesFault: true },
      );

      expect((await api.engineer.post('/actions', request)).data.fault.status).toBe('in_progress');
    });

    it.each(['resolved', 'closed'])('is stored and leaves a %s fault as it is', async (status) => {
      const fault = await storeFault(api, status);

      expect(await postRepair(fault)).toMatchObject({
        status: 201,
        data: { fault: { status, events: fault.events } },
      });
    });

    it('does not resolve a fault that was reopened after its date', async () => {
      const fault = await storeFault(api, 'resolved');
      await reopenFault(api.engineer, fault, { createdAt: LATER });

      expect((await postRepair(fault, { resolvesFault: true })).data.fault).toMatchObject({
        status: 'open',
        resolvedAt: null,
      });
    });

    it('is refused on another light', async () => {
      const response = await postRepair(await storeFault(api, 'open'), { lightId: api.takeLight().id });

      expectError(response, 422, 'fault_on_other_light', 'The linked fault belongs to a different light.');
    });
  });

  describe('closing and reopening', () => {
    it('keep the first report and every event', async () => {
      const fault = await storeFault(api, 'resolved');
      await reopenFault(api.engineer, fault);
      await postRepair(fault, { resolvesFault: true, createdAt: LATER });

      const { data } = await closeFault(api.supervisor, fault, { createdAt: LATER });

      expect(data.fault).toMatchObject({
        reportedByName: 'Demo Engineer',
        description: 'Flickers',
        resolvedAt: LATER,
        closedBy: data.userId,
      });
      expect(data.fault.events.map((event) => event.type)).toEqual([
        'reported',
        'resolved',
        'reopened',
        'resolved',
        'closed',
      ]);
    });

    it('accept a repeated close', async () => {
      const fault = await storeFault(api, 'resolved');
      const { id } = (await closeFault(api.supervisor, fault)).data;

      expect((await closeFault(api.supervisor, fault, { id })).status).toBe(200);
    });

    it('refuse a close by an engineer', async () => {
      expect((await closeFault(api.engineer, await storeFault(api, 'resolved'))).status).toBe(403);
    });

    it('refuse to reopen a closed fault, and give its status', async () => {
      const response = await reopenFault(api.engineer, await storeFault(api, 'closed'));

      expectError(
        response,
        409,
        'invalid_transition',
        'This fault is closed. Only a resolved fault can be reopened.',
      );
      expect(response.data.status).toBe('closed');
    });

    it('refuse a close dated before the latest resolution', async () => {
      const response = await closeFault(api.supervisor, await storeFault(api, 'resolved'), {
        createdAt: EARLIER,
      });

      expectError(
        response,
        409,
        'invalid_transition',
        'This fault was resolved again in the meantime. Check the newer work first.',
      );
    });

    it("hide another organisation's fault", async () => {
      const response = await reopenFault(api.outsider, await storeFault(api, 'resolved'));

      expectError(response, 404, 'fault_not_found', "This fault isn't on the server.");
    });
  });
}
