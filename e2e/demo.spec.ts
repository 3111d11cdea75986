import { STATION_INSPECTIONS } from '../dev/demo/demoData';
import { createDemoStation, uploadDemoInspections } from '../dev/demo/demoStation';
import { expect, openApp, test } from './support/app';
import { SERVER_URLS } from './support/environment';

test('the demo station shows every status', async ({ page }) => {
  const team = await createDemoStation(SERVER_URLS);
  const todaysInspections = STATION_INSPECTIONS.filter(({ start }) => 'minutesAgo' in start);
  await uploadDemoInspections(SERVER_URLS, team, todaysInspections);

  await openApp(page, { login: team.administrator });

  const findRows = (status: string) =>
    page.getByRole('button', { name: /^Plate/ }).filter({ hasText: status });
  await expect(findRows('Draft')).toHaveCount(2);
  for (const status of ['Uploading', 'Waiting', 'Uploaded', 'Error']) {
    await expect(findRows(status), status).toHaveCount(1);
  }
});
