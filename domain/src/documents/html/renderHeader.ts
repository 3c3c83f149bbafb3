import { renderElement, renderImage, renderText, type ImageUris } from './elements';
import type { HeaderBlock } from '../content/documentContent';

function renderDetail(text: string): string {
  return renderText('p', 'detail', text);
}

function renderFact(label: string, value: string): string {
  return renderText('p', 'overline', label) + renderText('strong', '', value);
}

export function renderHeader(header: HeaderBlock, imageUris: ImageUris): string {
  const { logoKey, facts, total } = header;
  return renderElement('header', '', [
    renderElement('div', 'row letterhead', [
      logoKey ? renderImage(logoKey, imageUris) : '',
      renderText('strong', '', header.businessName),
      renderElement('div', '', header.businessDetails.map(renderDetail)),
    ]),
    renderElement('div', 'row identity', [
      renderText('p', 'overline', header.documentName),
      renderText('p', 'draft-notice', header.draftNotice),
    ]),
    renderText('h1', '', header.projectTitle),
    renderElement('div', 'facts', [
      ...facts.map(({ label, value, details }) =>
        renderElement('div', '', [renderFact(label, value), ...details.map(renderDetail)]),
      ),
      total ? renderElement('div', 'highlight', [renderFact(total.label, total.amount)]) : '',
    ]),
  ]);
}
