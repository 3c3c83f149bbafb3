import {
  AppError,
  escapeMarkdown,
  hasMoneyAmount,
  LIMITS,
  type DocumentType,
} from '@gablebid/domain';
import { compact } from 'es-toolkit';

import type { DraftInput } from './buildDraftInput';
import {
  buildAnswerSchema,
  buildInstructions,
  MONEY_CORRECTION,
  OUTLINES,
  type DocumentAnswer,
  type Passage,
} from './documentPrompt';
import type { AiContext } from '../ai/runAiRequest';

function formatPassage({ subheading, paragraph, bullets }: Passage): string[] {
  const list = compact(bullets.map(escapeMarkdown)).map((bullet) => `- ${bullet}`);
  const blocks = compact([escapeMarkdown(paragraph ?? ''), list.join('\n')]);
  const title = escapeMarkdown(subheading ?? '');
  return title && blocks.length > 0 ? [`### ${title}`, ...blocks] : blocks;
}

function formatAnswer(type: DocumentType, answer: DocumentAnswer): string {
  return Object.entries(OUTLINES[type].sections)
    .flatMap(([field, { heading }]) => {
      const blocks = answer[field]?.flatMap(formatPassage) ?? [];
      return blocks.length > 0 ? [`## ${heading}`, ...blocks] : [];
    })
    .join('\n\n');
}

/** Rejects prose that states an amount of money, after asking the model once more. */
export async function generateMarkdown(
  { languageModel, organization, signal }: AiContext,
  type: DocumentType,
  input: DraftInput,
): Promise<string> {
  const baseInstructions = buildInstructions(type);
  for (const instructions of [baseInstructions, `${baseInstructions}\n\n${MONEY_CORRECTION}`]) {
    const answer = await languageModel.generateObject({
      taskName: `document_${type}`,
      instructions,
      input,
      outputSchema: buildAnswerSchema(type),
      signal,
    });
    const markdown = formatAnswer(type, answer);
    if (markdown === '' || markdown.length > LIMITS.maxDocumentLength) {
      throw new AppError(
        'model_output_invalid',
        `The prose has ${markdown.length} characters; expected 1 to ${LIMITS.maxDocumentLength}.`,
      );
    }
    if (!hasMoneyAmount(markdown, organization.currency)) return markdown;
  }
  throw new AppError('document_prose_has_money', 'Both answers state an amount of money.');
}
