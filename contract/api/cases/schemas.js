import openApi from '../../../server/openapi.json';
import { createTorque } from '../createFixture';

function getFieldNames(object) {
  return Object.keys(object).sort();
}

export function describeSchemas(api) {
  const postRecord = async (path, body) => (await api.engineer.post(path, body)).data;

  describe('a response', () => {
    it.each([
      ['Light', () => api.takeLight()],
      ['ActionReply', () => postRecord('/actions', createTorque(api.takeLight()))],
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
