import { sendOperatorUpdate } from '@gablebid/dev/admin/sendOperatorUpdate';
import { buildReceptionistNumber } from '@gablebid/dev/calls/buildReceptionistNumber';
import { readSignInCode } from '@gablebid/dev/testing/accountCodes';
import { buildInvite } from '@gablebid/dev/testing/builders/accountBuilders';
import { createCompany, saveOnServer } from '@gablebid/dev/testing/server';

import { expect, test } from '../fixtures';
import { signUp } from '../steps/accountSteps';
import { placeOvernightCalls } from '../steps/placeOvernightCalls';
import { recordDialedNumbers } from '../steps/recordDialedNumbers';

function buildSupplierCsv(rowCount) {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `RF-${1001 + index},Flashing kit ${index + 1},EA,${index + 1}.25`,
  );
  return Buffer.from(['Item #,Description,U/M,Your Price', ...rows].join('\r\n'));
}

async function changeLeadStatus(app, callerNumber, actionName) {
  await app.fillField('Search leads', callerNumber);
  await app.pressControl(new RegExp(callerNumber));
  await app.pressControl('Change status');
  await app.pressControl(actionName);
  await app.pressControl('Back');
}

test('an office manager joins, imports prices and handles overnight calls', async ({
  app,
  page,
}) => {
  const { id: orgId } = (await createCompany()).organization;
  const receptionistNumber = buildReceptionistNumber(orgId);
  await sendOperatorUpdate({ orgId, receptionistNumber });
  const invite = buildInvite({ orgId });
  await saveOnServer('invites', [invite]);

  await test.step('join by invite', async () => {
    await signUp(app, page, invite.email);
    await app.pressControl('Send code');
    await expect(app.getField('Code')).toBeVisible();
    await app.fillField('Code', await readSignInCode(invite.email));
    await app.fillField('Your name', 'Sam Ortiz');
    await app.pressControl('Accept invite');
  });

  await test.step('import 1,500 prices', async () => {
    await app.pressControl(/^Set your prices/);
    await app.pressControl(/^Have a spreadsheet/);
    page.once('filechooser', (chooser) =>
      chooser.setFiles({
        name: 'supplier.csv',
        mimeType: 'text/csv',
        buffer: buildSupplierCsv(1500),
      }),
    );
    await app.pressControl('Choose a file');
    await app.fillField('Markup for new items', '20');
    await app.pressControl('Import 1,500 prices');
    await expect(app.getText('Prices imported')).toBeVisible({ timeout: 90_000 });
    await app.pressControl('Done');

    await app.pressControl('Settings', 'tab');
    await app.pressControl(/^Price book/);
    await expect(app.getText('1,500 items')).toBeVisible();
    await app.fillField('Search prices', 'RF-2500');
    // $1,500.25 + 20%
    await expect(app.getControl(/^Flashing kit 1500/)).toContainText('$1,800.30');
    await app.pressControl('Back');
  });

  // With every day closed, the calls are after hours whenever the test runs.
  await test.step('close the office and receive 12 calls', async () => {
    await app.pressControl('Leads', 'tab');
    await app.pressControl('Receptionist settings');
    await app.pressControl(/^Monday/);
    await app.pressControl('Closed', 'tab');
    await app.pressControl('Use for Monday to Friday', 'switch');
    await app.pressControl('Done');
    await app.pressControl('Save changes');
    await app.pressControl('Home', 'tab');
    await expect(app.getControl('Sync: Up to date')).toBeVisible();

    await placeOvernightCalls(receptionistNumber);
    await expect(app.getText(/12 new leads are waiting/)).toBeVisible();
  });

  await test.step('convert the only emergency to a project', async () => {
    await app.pressControl(/^Leads/, 'tab');
    const urgentCards = page.getByTestId('lead-card').filter({ hasText: 'Urgent' });
    await expect(urgentCards).toHaveText([/Rachel Donovan/]);
    await expect(urgentCards).toBeInViewport();
    await app.pressControl(/Rachel Donovan/);
    await expect(app.getText('After hours')).toBeVisible();
    await app.pressControl('Convert to project');
    await expect(app.getControl('Estimate', 'tab')).toBeVisible();
    await app.pressControl('Project details');
    await expect(app.getText(/\(303\) 555-0142/)).toBeVisible();
    await app.pressControl('Close');
    await app.pressControl('Back');
    await expect(app.getControl('Open project')).toBeVisible();
    await app.pressControl('Back');
  });

  await test.step('dismiss the spam and the hang-up', async () => {
    await changeLeadStatus(app, '555-0199', /^Mark as spam/);
    await changeLeadStatus(app, '555-0163', /^Close lead/);
  });

  await test.step('call back the other 9 leads from Home', async () => {
    const dialedNumbers = await recordDialedNumbers(page);
    await app.pressControl('Home', 'tab');
    for (let remainingCount = 9; remainingCount > 0; remainingCount--) {
      await expect(app.getText(new RegExp(`${remainingCount} new lead`))).toBeVisible();
      await app.pressControl('Call back');
    }

    await expect(app.getControl('Call back')).toBeHidden();
    await expect(app.getControl('Sync: Up to date')).toBeVisible();
    expect(dialedNumbers).toHaveLength(9);
    // The number that the caller with a withheld caller ID dictated.
    expect(dialedNumbers).toContain('+13035550171');
  });
});
