const { randomUUID } = require('node:crypto');

/** Returns every light of the airport `icao`, keyed by code. */
async function fetchLightsByCode(api, icao) {
  const { data: airports } = await api.get('/airports', { params: { icao } });
  const lightsByCode = {};
  let feedPage = { hasMore: true };
  while (feedPage.hasMore) {
    const params = { since: feedPage.cursor };
    feedPage = (await api.get(`/airports/${airports.items[0].id}/lights`, { params })).data;
    for (const light of feedPage.items) lightsByCode[light.code] = light;
  }
  return lightsByCode;
}

/** Returns the records on the first page of the light's history, newest first. */
async function fetchRecords(api, light) {
  const { data } = await api.get(`/lights/${light.id}/history`);
  return data.items.map((item) => item.record);
}

async function postTorque(api, light, torqueNm) {
  await api.post('/actions', {
    id: randomUUID(),
    lightId: light.id,
    type: 'torque',
    torqueNm,
    boltsChecked: 6,
    createdAt: new Date().toISOString(),
  });
}

module.exports = { fetchLightsByCode, fetchRecords, postTorque };
