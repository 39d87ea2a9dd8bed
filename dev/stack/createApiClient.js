const axios = require('axios');

/** Signs in as `email` on a test server, and returns an axios instance that sends the session's token. */
async function createApiClient(server, email) {
  const client = axios.create({ baseURL: server.url, proxy: false });
  await client.post('/auth/start', { email });
  const { data } = await client.post('/auth/verify', { email, code: await server.takeSignInCode(email) });
  client.defaults.headers.common.Authorization = `Bearer ${data.token}`;
  return client;
}

module.exports = { createApiClient };
