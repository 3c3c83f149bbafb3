import { sendOperatorUpdate } from '@gablebid/dev/admin/sendOperatorUpdate';
import { buildPriceItem } from '@gablebid/dev/testing/builders/coreBuilders';
import { pressControl, renderApp } from '@gablebid/dev/testing/jest/renderApp';
import { createCompanyWithProject, saveOnServer } from '@gablebid/dev/testing/server';
import { screen } from '@testing-library/react-native';

test('acceptance check 11: past_due disables AI buttons with "Manage on web", and existing data opens', async () => {
  const { member, project } = await createCompanyWithProject();
  await saveOnServer('priceItems', [buildPriceItem({ orgId: member.orgId })]);
  const { billing } = await renderApp({ member, url: `/projects/${project.id}?tab=estimate` });
  await screen.findByRole('button', { name: 'Generate from captures', disabled: false });

  await sendOperatorUpdate({ orgId: member.orgId, planStatus: 'past_due' });

  await pressControl('Manage on web');
  expect(billing.openManageOnWeb).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Generate from captures' })).toBeDisabled();

  await pressControl('Visualize', 'tab');
  expect(await screen.findByRole('button', { name: 'New preview' })).toBeDisabled();

  await pressControl('Back');
  await pressControl('Settings', 'tab');
  await pressControl(/Price book/);
  expect(await screen.findByText('Shingle bundle')).toBeOnTheScreen();
});
