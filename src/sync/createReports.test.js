import { createSyncedFixture } from '@dev/testing/createSyncFixture';

let user, airport, device;

beforeEach(async () => {
  ({ user, airport, device } = await createSyncedFixture());
});

function downloadPack() {
  const request = {
    airportId: airport.id,
    from: '2026-01-01',
    to: '2026-03-10',
    format: 'pdf',
    circuitId: null,
  };
  return device.runtime.reports.downloadAuditPack(request);
}

test("shares the server's file under a name with the airport and the period", async () => {
  user.isSupervisor = true;
  await device.runtime.reports.shareAuditPack(await downloadPack());
  const [{ content, ...file }] = device.adapters.shareFile.sharedFiles;
  expect(file).toEqual({
    fileName: 'EGXX-audit-pack-2026-01-01-to-2026-03-10.pdf',
    mimeType: 'application/pdf',
  });
  expect(new TextDecoder().decode(content)).toMatch(/^%PDF-/);
});

test("reports the server's refusal", async () => {
  await expect(downloadPack()).rejects.toMatchObject({ code: 'supervisor_required' });
});

test("does not take a captive portal's page for a pack", async () => {
  device.transport.setCaptivePortal(true);
  await expect(downloadPack()).rejects.toMatchObject({ code: 'unreachable' });
});
