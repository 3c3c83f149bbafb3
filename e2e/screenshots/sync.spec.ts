import { expect, test } from '../fixtures';

test('sync screens', async ({ app, company, context }) => {
  await app.signIn(company.member.email);
  await app.pressControl('Sync: Up to date');
  await app.saveScreenshot('sync-empty');

  await app.pressControl('Back');
  await expect(app.getText('Maple Street roof')).toBeVisible();
  await context.setOffline(true);
  for (const projectTitle of [/Maple Street roof/, /Juniper Drive exterior/]) {
    await app.pressControl(projectTitle);
    await app.pressControl('Project details');
    await app.pressControl('Won');
    await app.pressControl('Close');
    await app.pressControl('Back');
  }
  await app.saveScreenshot('sync-home-offline');
  await app.pressControl('Settings', 'tab');
  await app.pressControl(/^Sign out/);
  await app.saveScreenshot('sync-sign-out');
  await app.pressControl('Stay signed in');
  await app.pressControl('Home', 'tab');
  await app.pressControl('Sync: 2 pending');
  await app.saveScreenshot('sync-pending');

  await company.db.doc(`projects/${company.projects.roof.id}`).delete();
  await context.setOffline(false);
  await expect(app.getControl('Retry all')).toBeVisible();
  await app.saveScreenshot('sync-failed');
});
