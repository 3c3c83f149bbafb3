import dayjs from 'dayjs';
import { compact } from 'es-toolkit';

import { formatMoney } from '../../money';
import { DOCUMENT_STRUCTURES } from '../documentTypes';
import { formatDocumentName, type ProjectDocument } from '../projectDocument';
import type { DocumentSnapshot } from '../snapshot';
import { isFullyPriced } from './buildEstimateTables';
import type { HeaderBlock } from './documentContent';

const DATE_FORMAT = 'MMM D, YYYY';

function formatLicense(licenseNumber: string): string {
  return /\blic(?:en[cs]e)?\b/i.test(licenseNumber) ? licenseNumber : `License ${licenseNumber}`;
}

export function buildHeaderBlock(
  document: ProjectDocument,
  { business, project, estimate, issueDate }: DocumentSnapshot,
): HeaderBlock {
  const { isOffer } = DOCUMENT_STRUCTURES[document.type];
  const expiryDate = dayjs(issueDate).add(document.validDayCount, 'day');
  return {
    type: 'header',
    businessName: business.name,
    logoKey: business.logoKey,
    businessDetails: compact([
      business.address,
      business.phone,
      business.email,
      business.licenseNumber && formatLicense(business.licenseNumber),
    ]),
    documentName: formatDocumentName(document),
    draftNotice: document.status === 'draft' ? 'Draft · for review only' : null,
    projectTitle: project.title,
    facts: [
      {
        label: 'Prepared for',
        value: project.customerName,
        details: compact([project.address, project.customerPhone, project.customerEmail]),
      },
      {
        label: 'Date',
        value: dayjs(issueDate).format(DATE_FORMAT),
        details: isOffer ? [`Valid until ${expiryDate.format(DATE_FORMAT)}`] : [],
      },
    ],
    total:
      isOffer && estimate
        ? {
            label: isFullyPriced(estimate) ? 'Project total' : 'Total so far',
            amount: formatMoney(estimate.totalCents, business.currency),
          }
        : null,
  };
}
