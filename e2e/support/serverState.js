const { randomUUID } = require('node:crypto');

async function fetchAllPages(api, path, cursorParameter = 'since') {
  const items = [];
  let resultPage = { hasMore: true };
  while (resultPage.hasMore) {
    resultPage = (await api.get(path, { params: { [cursorParameter]: resultPage.cursor } })).data;
    items.push(...resultPage.items);
  }
  return items;
}

/** Returns every light of the airport `icao`, keyed by code. */
async function fetchLightsByCode(api, icao) {
  const { data: airports } = await api.get('/airports', { params: { icao } });
  const lights = await fetchAllPages(api, `/airports/${airports.items[0].id}/lights`);
  return Object.fromEntries(lights.map((light) => [light.code, light]));
}

/** Returns the records on the first page of the light's history, newest first. */
async function fetchRecords(api, light) {
  const { data } = await api.get(`/lights/${light.id}/history`);
  return data.items.map((item) => item.record);
}

async function postRecord(api, path, fields) {
  const { data } = await api.post(path, { id: randomUUID(), createdAt: new Date().toISOString(), ...fields });
  return data;
}

function postTorque(api, light, torqueNm) {
  return postRecord(api, '/actions', { lightId: light.id, type: 'torque', torqueNm, boltsChecked: 6 });
}

function postFault(api, light) {
  return postRecord(api, '/faults', { lightId: light.id, category: 'lamp_out', severity: 'high' });
}

/** Reports a fault and resolves it with a repair. */
async function postResolvedFault(api, light) {
  const { id: faultId } = await postFault(api, light);
  const repair = { lightId: light.id, type: 'repair', note: 'Fitted a new lamp' };
  await postRecord(api, '/actions', { ...repair, faultId, resolvesFault: true });
}

function fetchFaults(api, airportId) {
  return fetchAllPages(api, `/airports/${airportId}/faults`);
}

/** Returns the airport's whole history, oldest first. */
async function fetchAirportHistory(api, airportId) {
  const items = await fetchAllPages(api, `/airports/${airportId}/history`, 'cursor');
  return items.reverse();
}

function fetchRounds(api, airportId) {
  return fetchAllPages(api, `/airports/${airportId}/inspection-rounds`);
}

/** Returns the photo's bytes, or null while the server does not have it. */
async function fetchPhoto(api, photoKey) {
  const { status, data } = await api.get(`/photos/${photoKey}`, {
    responseType: 'arraybuffer',
    validateStatus: (code) => code === 200 || code === 404,
  });
  return status === 200 ? data : null;
}

module.exports = {
  fetchAirportHistory,
  fetchFaults,
  fetchLightsByCode,
  fetchPhoto,
  fetchRecords,
  fetchRounds,
  postResolvedFault,
  postTorque,
};
