import type { DraftInput } from '@gablebid/backend/src/documents/buildDraftInput';
import type { DocumentAnswer, Passage } from '@gablebid/backend/src/documents/documentPrompt';
import { uniq } from 'es-toolkit';

import type { Responders } from './responders';

function buildPassage(fields: Partial<Passage>): Passage {
  return { subheading: null, paragraph: null, bullets: [], ...fields };
}

function describeJob({ project }: DraftInput): string {
  return `the ${project.title} project`;
}

/** Lists the input under every field. The schema of each type keeps the fields that it has. */
function buildAnswer({ findings, work }: DraftInput, overview: string): DocumentAnswer {
  const conditions = findings.filter(({ category }) => category !== 'material');
  return {
    overview: [buildPassage({ paragraph: overview })],
    findings: [buildPassage({ bullets: conditions.map(({ text }) => text) })],
    work: work.map(({ name, tasks, materials }) =>
      buildPassage({ subheading: name, bullets: tasks.length > 0 ? tasks : materials }),
    ),
    materials: [buildPassage({ bullets: uniq(work.flatMap(({ materials }) => materials)) })],
    nextSteps: [
      buildPassage({
        paragraph:
          'To go ahead, sign and return this proposal. We will then call you to schedule the work.',
      }),
    ],
    exclusions: [],
    openItems: [],
  };
}

export const documentResponders: Responders = {
  document_proposal: (input: DraftInput) =>
    buildAnswer(
      input,
      `Thank you for inviting us to look at ${describeJob(input)}. This proposal sets out what we found on site, the work we recommend and the materials we will use.`,
    ),
  document_scope: (input: DraftInput) =>
    buildAnswer(input, `Complete ${describeJob(input)} with the tasks and materials listed below.`),
  document_project_doc: (input: DraftInput) =>
    buildAnswer(input, `This document records the site visit for ${describeJob(input)}.`),
};
