import { getCollection, readQuery } from '@gablebid/backend/src/database';
import {
  applyLineEdit,
  buildDraftEstimate,
  buildPriceItemLine,
  calculateEstimateTotals,
  calculateTakeoff,
  isTaxableInScope,
  priceTakeoffLines,
  type EstimateContent,
  type LineItemFields,
  type Measurement,
  type PriceItem,
  type Project,
  type StoredScopeItem,
} from '@gablebid/domain';
import { kebabCase, keyBy, mapValues } from 'es-toolkit';

import { saveDocuments, type SeedContext } from './seedContext';
import { DEMO_ESTIMATES, type DemoEstimate, type DemoScopeItem } from './seedEstimatesData';
import { buildDemoPriceItems } from './seedPriceBook';
import { buildChildOf } from '../testing/builders/coreBuilders';

function buildScopeItem(
  { measuredInputs, statedInputs, ...fields }: DemoScopeItem,
  project: Project,
  measurements: Measurement[],
): StoredScopeItem {
  const measurementsByInput = mapValues(measuredInputs, (label) => {
    const measurement = measurements.find(
      (candidate) => candidate.projectId === project.id && candidate.label === label,
    );
    if (!measurement) {
      throw new Error(`projectId ${project.id} has no measurement with label "${label}".`);
    }
    return measurement;
  });
  const captureIdsByInput = {
    ...mapValues(measurementsByInput, ({ captureId }) => captureId),
    ...mapValues(statedInputs, () => `${project.id}-narration`),
  };
  const inputs = { ...mapValues(measurementsByInput, ({ value }) => value), ...statedInputs };
  return {
    ...fields,
    id: kebabCase(fields.section),
    inputs,
    generatedInputs: inputs,
    inputSources: mapValues(captureIdsByInput, (captureId) => ({
      captureIds: [captureId],
      isEstimated: false,
    })),
  };
}

function buildLines(
  { edits = {}, addOns = {} }: DemoEstimate,
  scopeItems: StoredScopeItem[],
  priceItems: PriceItem[],
): LineItemFields[] {
  const generatedLines = priceTakeoffLines(calculateTakeoff(scopeItems).lines, priceItems, {
    aiGenerated: true,
  });
  return [
    ...generatedLines.map((line) => applyLineEdit(line, edits[line.lineKey ?? ''] ?? {})),
    ...priceItems.flatMap((priceItem) => {
      const qty = addOns[priceItem.name];
      return qty ? [{ ...buildPriceItemLine(priceItem), qty, optional: true }] : [];
    }),
  ];
}

function buildEstimateContent(
  { projects, organization }: SeedContext,
  demoEstimate: DemoEstimate,
  measurements: Measurement[],
): EstimateContent {
  const project = projects[demoEstimate.projectName];
  const id = `${project.id}-estimate-${demoEstimate.fields.version}`;
  const base = { ...buildChildOf(project), id, createdAt: project.updatedAt };
  const scopeItems = demoEstimate.scopeItems.map((scopeItem) =>
    buildScopeItem(scopeItem, project, measurements),
  );
  const lineItems = buildLines(demoEstimate, scopeItems, buildDemoPriceItems(organization.id)).map(
    (line, sort) => ({
      ...base,
      ...line,
      id: `${id}-line-${sort}`,
      estimateId: id,
      sort,
      taxable: isTaxableInScope(line, 'materials'),
    }),
  );
  const estimate = {
    ...buildDraftEstimate(base, organization.taxPct),
    ...demoEstimate.fields,
    scopeItems: keyBy(scopeItems, (scopeItem) => scopeItem.id),
    generatedWork: { scopeItems, customLines: [] },
  };
  const { subtotalCents, totalCents } = calculateEstimateTotals({ ...estimate, lineItems });
  return { estimate: { ...estimate, subtotalCents, totalCents }, lineItems };
}

export async function seedEstimates(context: SeedContext): Promise<void> {
  const { db, organization } = context;
  const measurements = await readQuery(
    getCollection(db, 'measurements').where('orgId', '==', organization.id),
  );
  const contents = DEMO_ESTIMATES.map((demoEstimate) =>
    buildEstimateContent(context, demoEstimate, measurements),
  );
  // Lines come first: writing an estimate starts the trigger that adds them up.
  await saveDocuments(
    db,
    'lineItems',
    contents.flatMap(({ lineItems }) => lineItems),
  );
  await saveDocuments(
    db,
    'estimates',
    contents.map(({ estimate }) => estimate),
  );
}
