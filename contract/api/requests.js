import { randomUUID } from 'node:crypto';

export function createRequest(fields) {
  return { id: randomUUID(), createdAt: '2025-01-06T02:14:00.000Z', ...fields };
}

export function createTorque(light, overrides) {
  return createRequest({
    lightId: light.id,
    type: 'torque',
    torqueNm: 41,
    boltsChecked: 6,
    note: '',
    ...overrides,
  });
}

export function createReplace(light, overrides) {
  return createRequest({ lightId: light.id, type: 'replace', newSerial: 'VX-204631', ...overrides });
}

export function createRepair(fault, overrides) {
  return createRequest({
    lightId: fault.lightId,
    faultId: fault.id,
    type: 'repair',
    note: 'Dried out',
    ...overrides,
  });
}

export function createInspection(light, overrides) {
  const items = { lensClean: 'pass', noDamage: 'pass', lampLit: 'na', fixingSecure: 'fail' };
  return createRequest({ lightId: light.id, items, note: '', photoKeys: [], ...overrides });
}

export function createRound(airport, overrides) {
  const coverage = [
    {
      surfaceDesignator: '09L',
      lightingSystem: 'papi',
      lightCount: 4,
      checkedAt: '2025-01-06T01:30:00.000Z',
    },
    { surfaceDesignator: null, lightingSystem: null, lightCount: 196, checkedAt: null },
  ];
  const round = { startedAt: '2025-01-06T01:20:00.000Z', coverage, faultIds: [], note: '' };
  return createRequest({ airportId: airport.id, ...round, ...overrides });
}

export function createFaultReport(light, overrides) {
  const report = { category: 'water_ingress', severity: 'high', description: 'Flickers', photoKeys: [] };
  return createRequest({ lightId: light.id, ...report, ...overrides });
}

export function createVoid(record, overrides) {
  return createRequest({ recordKind: 'action', recordId: record.id, reason: 'Wrong light', ...overrides });
}

/** Reports a fault on an unused light, brings it to `status` (open, resolved or closed), and returns it. */
export async function storeFault(api, status) {
  const { fault } = (await api.engineer.post('/faults', createFaultReport(api.takeLight()))).data;
  if (status === 'open') return fault;
  const resolution = await api.engineer.post('/actions', createRepair(fault, { resolvesFault: true }));
  if (status === 'resolved') return resolution.data.fault;
  return (await api.supervisor.post(`/faults/${fault.id}/close`, createRequest())).data.fault;
}
