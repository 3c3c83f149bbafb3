import type { Finding, FindingCategory } from '@gablebid/domain';

import { saveDocuments, type DemoProjectName, type SeedContext } from './seedContext';
import { buildChildOf, buildFinding } from '../testing/builders/coreBuilders';

/** A source name is a seeded capture's id without the organization's prefix. */
const DEMO_FINDINGS: [DemoProjectName, FindingCategory, text: string, sourceNames: string[]][] = [
  [
    'roof',
    'issue',
    'Shingles are cracked and missing on the front slope.',
    ['roofDamage', 'roof-narration'],
  ],
  ['roof', 'issue', 'All 3 pipe boots are dried out.', ['roofVent', 'roof-narration']],
  ['roof', 'issue', 'Narrow driveway: the dumpster goes on the street.', []],
  ['roof', 'area', 'The roof is 2,400 sqft at a 9/12 pitch.', ['roof-roof-area', 'roof-narration']],
  [
    'roof',
    'material',
    'Going back with architectural shingles and 40 feet of ridge vent.',
    ['roof-narration'],
  ],
  [
    'exterior',
    'issue',
    'Paint is peeling under the front windows.',
    ['exteriorDetail', 'exterior-narration'],
  ],
  [
    'exterior',
    'area',
    'The walls are 2,150 sqft with 2 doors and 12 windows.',
    ['exterior-exterior-wall-area', 'exterior-narration'],
  ],
  [
    'exterior',
    'material',
    'Satin finish in 2 coats; the color is not chosen yet.',
    ['exterior-narration'],
  ],
  ['flooring', 'issue', 'The floor is worn through in front of the sink.', ['flooring-narration']],
  ['flooring', 'material', 'The new floor is luxury vinyl plank.', ['flooring-narration']],
];

export async function seedFindings({ db, projects }: SeedContext): Promise<void> {
  const findings = DEMO_FINDINGS.map(
    ([projectName, category, text, sourceNames], index): Finding => {
      const project = projects[projectName];
      return buildFinding({
        ...buildChildOf(project),
        id: `${project.id}-finding-${index}`,
        createdAt: project.updatedAt + index,
        category,
        text,
        sourceCaptureIds: sourceNames.map((name) => `${project.orgId}-${name}`),
        ...(sourceNames.length > 0 && { aiGenerated: true, generatedText: text }),
      });
    },
  );
  await saveDocuments(db, 'findings', findings);
}
