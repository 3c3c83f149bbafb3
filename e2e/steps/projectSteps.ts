import { expect } from '../fixtures';

export async function submitProjectForm(app, { title, customerName }) {
  await app.fillField('Project name', title);
  await app.fillField('Customer name', customerName);
  await app.pressControl('Create project');
}

/** `pictureName` names a JPEG file in dev/seed/pictures. */
export async function addLibraryPhoto(app, page, pictureName) {
  page.once('filechooser', (chooser) => chooser.setFiles(`dev/seed/pictures/${pictureName}.jpg`));
  await app.pressControl('Add from library');
  await expect(app.getControl('Photo')).toBeVisible();
}

export async function waitForUploads(app) {
  await expect(app.getText(/^(pending|uploading|failed)/i)).toBeHidden();
}
