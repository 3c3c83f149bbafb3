import { buildWrongCode, readSignInCode } from '@gablebid/dev/testing/accountCodes';
import { buildEmail, buildInvite } from '@gablebid/dev/testing/builders/accountBuilders';

import { expect, test } from '../fixtures';
import { signUp } from '../steps/accountSteps';

const LONG_BUSINESS_NAME = 'Featherstonehaugh & Daughters Roofing and Exterior Restoration';

async function saveSettingsScreen(app, rowName, name) {
  await app.pressControl(rowName);
  await app.saveScreenshot(`accounts-settings-${name}`);
  await app.pressControl('Back');
}

test('sign-in screens', async ({ app, page }) => {
  const email = buildEmail();
  await page.goto('/sign-in');
  await expect(app.getControl('Sign in')).toBeVisible();
  await app.saveScreenshot('accounts-sign-in');

  await app.fillField('Email', email);
  await app.fillField('Password', 'wrong-password');
  await app.pressControl('Sign in');
  await expect(app.getText(/do not match/)).toBeVisible();
  await app.saveScreenshot('accounts-sign-in-error');

  await app.pressControl('Forgot password?');
  await app.saveScreenshot('accounts-reset-password');

  await app.pressControl('Back');
  await app.pressControl('Email me a code');
  await app.pressControl('Send code');
  await expect(app.getField('Code')).toBeVisible();
  await app.fillField('Code', buildWrongCode(await readSignInCode(email)));
  await expect(app.getText(/code is not right/)).toBeVisible();
  await app.fillField('Code', '481');
  await app.saveScreenshot('accounts-code');
});

test('screens of a new organization', async ({ app, page }) => {
  await page.goto('/sign-up');
  await expect(app.getControl('Create account')).toBeVisible();
  await app.saveScreenshot('accounts-sign-up');

  await signUp(app, page, buildEmail());
  await app.fillField('Your name', 'Maximiliana Featherstonehaugh-Okonkwo');
  await app.fillField('Business name', LONG_BUSINESS_NAME);
  await app.pressControl('Roofing');
  await app.saveScreenshot('accounts-new-organization');

  await app.pressControl(/^Time zone/);
  await app.saveScreenshot('accounts-time-zone');

  await app.pressControl(/^Mountain/);
  await app.pressControl('Create organization');
  await expect(app.getText('Your first steps')).toBeVisible();
  await app.saveScreenshot('accounts-home-new');

  await app.pressControl('Settings', 'tab');
  await app.saveScreenshot('accounts-settings-new');
  await saveSettingsScreen(app, 'Confirm', 'confirm-email');
  await saveSettingsScreen(app, 'Delete account', 'delete-organization');
});

test('invite screens', async ({ app, page, company }) => {
  const invite = buildInvite({ orgId: company.organization.id });
  await company.db.doc(`invites/${invite.id}`).set(invite);
  await signUp(app, page, invite.email);
  await expect(app.getControl('Send code')).toBeVisible();
  await app.saveScreenshot('accounts-invite-unverified');

  await app.pressControl('Send code');
  await expect(app.getField('Code')).toBeVisible();
  await app.fillField('Code', await readSignInCode(invite.email));
  await app.fillField('Your name', 'Sam Ortiz');
  await app.saveScreenshot('accounts-invite');
});

test('Home and Settings screens', async ({ app, company }) => {
  await app.signIn(company.member.email);
  await expect(app.getText(/2 new leads are waiting/)).toBeVisible();
  await app.pressControl('Settings', 'tab');
  await app.saveScreenshot('accounts-settings');
  await app.pressControl(/^Profile/);
  await app.saveScreenshot('accounts-settings-profile');
  await saveSettingsScreen(app, /^Password/, 'password');
  await app.pressControl('Back');
  await saveSettingsScreen(app, /^Organization/, 'organization');
  await saveSettingsScreen(app, 'Notifications', 'notifications');
  await saveSettingsScreen(app, 'Privacy', 'privacy');
  await saveSettingsScreen(app, 'Delete account', 'delete-blocked');
  await app.saveScreenshot('accounts-settings-end');

  await app.pressControl('Home', 'tab');
  await app.saveScreenshot('accounts-home');

  await company.db
    .doc(`organizations/${company.organization.id}`)
    .update({ planStatus: 'past_due' });
  await expect(app.getControl('Manage on web')).toBeVisible();
  await app.saveScreenshot('accounts-home-past-due');
  await app.pressControl('Settings', 'tab');
  await saveSettingsScreen(app, /^Subscription/, 'subscription');
});
