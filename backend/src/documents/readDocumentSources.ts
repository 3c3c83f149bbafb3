import {
  AppError,
  buildCustomerEstimate,
  tryCalculateEstimateTotals,
  type CustomerEstimate,
  type DocumentSources,
  type Estimate,
  type Organization,
  type Project,
} from '@gablebid/domain';
import type { Firestore } from 'firebase-admin/firestore';

import type { MemberContext } from '../context';
import { queryProjectChildren, readOwnedDocument, readQuery } from '../database';
import { queryLineItems } from '../estimates/queryLineItems';

export async function readProjectEstimate(
  context: MemberContext,
  projectId: string,
  estimateId: string | null,
): Promise<Estimate | undefined> {
  if (estimateId === null) return undefined;
  const estimate = await readOwnedDocument(context, 'estimates', estimateId);
  if (estimate.projectId !== projectId) {
    throw new AppError('not_found', `estimateId ${estimateId} is not in projectId ${projectId}.`);
  }
  return estimate;
}

async function readCustomerEstimate(db: Firestore, estimate: Estimate): Promise<CustomerEstimate> {
  const lineItems = await readQuery(queryLineItems(db, estimate));
  if (!tryCalculateEstimateTotals({ ...estimate, lineItems })) {
    throw new AppError('total_too_large', `The total of estimateId ${estimate.id} overflows.`);
  }
  return buildCustomerEstimate({ estimate, lineItems });
}

export async function readDocumentSources(
  { db, organization, project }: { db: Firestore; organization: Organization; project: Project },
  estimate: Estimate | undefined,
): Promise<DocumentSources> {
  const [customerEstimate, captures, measurements, visualizations] = await Promise.all([
    estimate ? readCustomerEstimate(db, estimate) : null,
    readQuery(queryProjectChildren(db, 'captures', project).where('kind', '==', 'photo')),
    readQuery(queryProjectChildren(db, 'measurements', project)),
    readQuery(queryProjectChildren(db, 'visualizations', project).where('isChosen', '==', true)),
  ]);
  return {
    organization,
    project,
    estimate: customerEstimate,
    captures,
    measurements,
    visualizations,
  };
}
