import { expect, test } from '../fixtures';
import { signUpWithOrganization } from '../steps/accountSteps';
import { addLibraryPhoto, submitProjectForm, waitForUploads } from '../steps/projectSteps';

test('a new user goes from sign-up to a priced estimate', async ({ app, page }) => {
  test.slow();

  await test.step('sign up', async () => {
    await signUpWithOrganization(app, page, {
      businessName: 'Summit Roofing',
      tradeLabel: 'Roofing',
    });
  });

  await test.step('add a price', async () => {
    await app.pressControl('Settings', 'tab');
    await app.pressControl(/^Price book/);
    await app.pressControl('Add a price');
    await app.fillField('Name', 'Shingle bundle');
    await app.fillField('Unit cost', '$40');
    await app.fillField('Default markup', '20%');
    await app.pressControl('bundle');
    await app.pressControl('Save');
    await app.pressControl('Back');
  });

  await test.step('create a project with a photo and a measurement', async () => {
    await app.pressControl('Projects', 'tab');
    await app.pressControl('Create a project');
    await submitProjectForm(app, { title: 'Maple Street roof', customerName: 'Elena Novak' });
    await addLibraryPhoto(app, page, 'roofHouse');
    await app.pressControl('Add measurement');
    await app.pressControl('Roof area');
    await app.fillField('Value', '2,400');
    await app.pressControl('Save measurement');
    await waitForUploads(app);
  });

  await test.step('generate the estimate', async () => {
    await app.pressControl('Estimate', 'tab');
    await app.pressControl('Generate from captures');

    await expect(app.getControl(/^Shingles/)).toContainText('80 bundle');
    await expect(app.getControl(/^Shingles/)).toContainText('$3,840.00');
    await expect(app.getControl(/^Install shingles/)).toContainText('needs price');
  });

  await test.step('another area gives another quantity', async () => {
    await app.pressControl('Capture', 'tab');
    await app.pressControl('Add measurement');
    await app.fillField('Label', 'Garage roof');
    await app.fillField('Value', '600 sqft');
    await app.pressControl('Save measurement');
    await app.pressControl('Estimate', 'tab');
    await app.pressControl('Add items');
    await app.pressControl(/^Generate from captures/);

    await expect(app.getControl(/^Shingles/)).toContainText('99 bundle');
  });
});
