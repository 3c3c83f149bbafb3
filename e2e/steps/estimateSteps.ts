import { expect } from '../fixtures';

/** Starts where "Add from template" is visible. `fieldValues` maps a field's label to its text. */
export async function addTemplate(app, templateName, fieldValues) {
  await app.pressControl(/^Add from template/);
  await app.pressControl(new RegExp(`^${templateName}(?! section)`));
  for (const [label, text] of Object.entries(fieldValues)) await app.fillField(label, text);
  await app.pressControl('Add to estimate');
}

export async function openAdjustments(app) {
  await app.pressControl(/show breakdown$/);
  await app.pressControl('Tax, discount and deposit');
}

export async function expectTotal(app, expectedTotal) {
  await expect(app.getControl(/show breakdown$/)).toContainText(expectedTotal);
}

export async function finalizeEstimate(app, expectedTotal) {
  await app.pressControl('Finalize');
  await expect(app.getText(`Finalize at ${expectedTotal}?`)).toBeVisible();
  await app.pressControl('Finalize estimate');
  await expect(app.getControl('Revise')).toBeVisible();
}

export async function leaveCustomerView(app) {
  await app.pressControl('Back');
  await app.pressControl('Leave customer view');
}
