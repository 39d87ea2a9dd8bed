import openApi from '../../../server/openapi.json';
import {
  createFaultReport,
  createInspection,
  createRequest,
  createRound,
  createTorque,
  createVoid,
  storeFault,
} from '../requests';

function getFieldNames(object) {
  return Object.keys(object).sort();
}

export function describeSchemas(api) {
  const postRecord = async (path, body) => (await api.supervisor.post(path, body)).data;

  describe('a response', () => {
    it.each([
      ['Light', () => api.takeLight()],
      ['ActionReply', () => postRecord('/actions', createTorque(api.takeLight()))],
      ['InspectionReply', () => postRecord('/inspections', createInspection(api.takeLight()))],
      ['InspectionRoundReply', () => postRecord('/inspection-rounds', createRound(api.airport))],
      ['FaultReply', () => postRecord('/faults', createFaultReport(api.takeLight()))],
      ['Airport', () => api.airport],
      [
        'RecordVoidReply',
        async () =>
          postRecord(
            '/record-voids',
            createVoid(await postRecord('/actions', createTorque(api.takeLight()))),
          ),
      ],
      ['Fault', () => storeFault(api, 'open')],
      ['FaultEvent', async () => (await storeFault(api, 'resolved')).events[1]],
      [
        'FaultTransitionReply',
        async () => postRecord(`/faults/${(await storeFault(api, 'resolved')).id}/close`),
      ],
      [
        'TorqueExemptionReply',
        () =>
          postRecord(`/lights/${api.takeLight().id}/torque-exemptions`, createRequest({ torqueNever: true })),
      ],
    ])('has exactly the fields of the OpenAPI schema %s', async (schemaName, getBody) => {
      const { properties } = openApi.components.schemas[schemaName];

      expect(getFieldNames(await getBody())).toEqual(getFieldNames(properties));
    });

    it("carries the server's time", async () => {
      const { headers } = await api.anonymous.get('/health');

      expect(headers['x-server-time']).toMatch(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/);
    });
  });
}
