const { randomUUID } = require('node:crypto');
const { writeFile } = require('node:fs/promises');
const path = require('node:path');

function formatCsv(rows) {
  const headers = [...new Set(rows.flatMap(Object.keys))];
  const quoteCell = (value) => `"${String(value ?? '').replaceAll('"', '""')}"`;
  const lines = rows.map((row) => headers.map((header) => quoteCell(row[header])).join(','));
  return [headers.join(','), ...lines].join('\n');
}

/**
 * Creates an organisation on `server`, and returns functions that populate it through `flarepath` commands.
 *
 * @param {import('./startTestServer').TestServer} server
 */
async function createOrganization(server, { name, tenantId }) {
  const runCommand = (...args) => server.runCommand(...args, '--tenant-id', tenantId);

  async function createUser({ email, displayName, isSupervisor = false }) {
    await runCommand(
      'user',
      'create',
      email,
      '--name',
      displayName,
      ...(isSupervisor ? ['--supervisor'] : []),
    );
  }

  async function createAirport({ icao, name: airportName, timeZone = 'Europe/London' }) {
    await runCommand('airport', 'create', icao, '--name', airportName, '--time-zone', timeZone);
  }

  /** Imports `lights`: objects whose keys are register headers, such as `code`, `lat` and `lon`. */
  async function importLights(icao, lights) {
    const registerPath = path.join(server.directory, `${randomUUID()}.csv`);
    await writeFile(registerPath, formatCsv(lights));
    await runCommand('lights', 'import', registerPath, '--icao', icao);
  }

  function exportQrPayload(icao) {
    return runCommand('airport', 'export-qr', icao);
  }

  await runCommand('organization', 'create', name);
  return { runCommand, createUser, createAirport, importLights, exportQrPayload };
}

module.exports = { createOrganization };
