import { expectError } from '../expectError';

export function describeAuditPack(api) {
  function getPack(overrides, client = api.supervisor) {
    const params = { from: '2025-01-01', to: '2025-01-31', format: 'pdf', ...overrides };
    return client.get(`${api.airportPath}/audit-pack`, { params });
  }

  describe('the audit pack', () => {
    it.each([
      ['pdf', 'application/pdf'],
      ['xlsx', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
    ])('as %s has its content type', async (format, expectedType) => {
      const { status, headers } = await getPack({ format });
      expect([status, headers['content-type']]).toEqual([200, expectedType]);
    });

    it.each([
      ['supervisor_required', 403, {}, 'engineer', 'Only a supervisor can do this.'],
      ['airport_not_found', 404, {}, 'outsider', "This airport isn't registered for your organisation."],
      [
        'invalid_date_range',
        422,
        { from: '2025-02-01' },
        'supervisor',
        'The first day must not be after the last day.',
      ],
      [
        'empty_scope',
        422,
        { circuitId: 'C-NONE' },
        'supervisor',
        'No lights match this runway, taxiway or circuit.',
      ],
    ])('is refused with %s', async (code, status, overrides, clientName, message) => {
      expectError(await getPack(overrides, api[clientName]), status, code, message);
    });
  });
}
