import { sortLineItems } from '@gablebid/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressControl, renderApp } from './renderApp';
import { buildPriceItem } from '../builders/coreBuilders';
import { buildEstimateWithLines } from '../builders/estimateBuilders';
import { createCompanyWithProject, listOnServer, readFromServer, saveOnServer } from '../server';

/** Opens the Estimate tab of a new company whose project has one estimate with `lines`. */
export async function renderEstimate(
  lines,
  { estimate: estimateFields = {}, priceItems: priceItemFields = [] } = {},
) {
  const { member, project } = await createCompanyWithProject();
  const { estimate, lineItems } = buildEstimateWithLines(project, lines, estimateFields);
  const priceItems = priceItemFields.map((fields) =>
    buildPriceItem({ ...fields, orgId: project.orgId }),
  );
  await Promise.all([saveOnServer('priceItems', priceItems), saveOnServer('lineItems', lineItems)]);
  await saveOnServer('estimates', [estimate]);
  const services = await renderApp({ member, url: `/projects/${project.id}?tab=estimate` });
  await screen.findByTestId('estimate-total');
  return { ...services, member, project, estimate, lineItems, priceItems };
}

export async function openLine(description) {
  fireEvent.press(await screen.findByText(description));
}

/** Types `textByLabel` into the open sheet, saves it and waits until it has closed. */
export async function saveSheet(textByLabel = {}, buttonName = 'Save') {
  for (const [label, text] of Object.entries(textByLabel)) await fillField(label, text);
  await pressControl(buttonName);
  await waitFor(() => expect(screen.queryByTestId('sheet')).not.toBeOnTheScreen());
}

export async function expectTotal(amount) {
  await waitFor(() =>
    expect(screen.getByTestId('estimate-total')).toHaveTextContent(amount, { exact: false }),
  );
}

export async function expectOnServer(collection, { id }, expected) {
  await waitFor(async () => expect(await readFromServer(collection, id)).toMatchObject(expected));
}

export async function expectOrderOnServer({ orgId }, expectedDescriptions) {
  await waitFor(async () => {
    const lineItems = sortLineItems(await listOnServer('lineItems', orgId));
    expect(lineItems.map(({ description }) => description)).toEqual(expectedDescriptions);
  });
}
