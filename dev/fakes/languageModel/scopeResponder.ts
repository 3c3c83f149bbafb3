import type { ScopeAnswer } from '@gablebid/backend/src/generation/scopeAnswer';
import type { ScopeInput } from '@gablebid/backend/src/generation/scopePrompt';
import { ASSEMBLIES } from '@gablebid/domain';
import { uniq } from 'es-toolkit';

import { deriveQuantities } from './scopeQuantities';

const FIXTURE = /faucet|ceiling fan|light fixture|toilet/i;
const PRODUCT = /architectural shingles|luxury vinyl plank|laminate|cedar pickets/i;
const CUSTOM_WORK =
  /(?:remove|replace|repair|install) (?:the |a )?(?:satellite dish|skylight|chimney cap|fascia|mailbox)/gi;

/** The first assembly of the project's trade applies when no keyword of that trade appears. */
const ASSEMBLY_KEYWORDS: Record<string, RegExp> = {
  roof_repair: /roof repair|repair area/i,
  gutter_replacement: /gutter/i,
  exterior_painting: /exterior|siding/i,
  deck_staining: /\bdeck\b/i,
  window_replacement: /window/i,
  door_replacement: /door/i,
  tile_flooring: /\btile/i,
  carpet_installation: /new carpet|install carpet/i,
  mulch_installation: /mulch/i,
  sod_installation: /\bsod\b|lawn/i,
  paver_patio: /paver|patio/i,
  wood_fence: /fence/i,
  tree_work: /\btrees?\b/i,
  stump_grinding: /stump/i,
  pressure_washing: /wash/i,
  drywall_patch: /drywall|patch/i,
  fixture_replacement: FIXTURE,
  wall_tile: /\btile|backsplash/i,
  kitchen_cabinets: /cabinet/i,
  gutter_cleaning: /gutter/i,
  lawn_care: /lawn|\bmow/i,
};

const OPTION_KEYWORDS = {
  treeAction: /remove|prune/i,
  cleaningLevel: /deep|move-out/i,
  fixtureName: FIXTURE,
};

export function respondWithScope(input: ScopeInput): ScopeAnswer {
  const { project, captures, measurements, findings } = input;
  const notes = [
    ...captures.map(({ id, caption, transcript }) => ({ id, text: transcript ?? caption })),
    ...findings,
  ];
  const allText = [
    project.title,
    ...notes.map(({ text }) => text),
    ...measurements.map(({ label }) => label),
  ].join('\n');
  const tradeAssemblies = ASSEMBLIES.filter(({ trade }) => trade === project.trade);
  const namedAssemblies = tradeAssemblies.filter(({ id }) => ASSEMBLY_KEYWORDS[id]?.test(allText));

  return {
    scopeItems: (namedAssemblies.length > 0 ? namedAssemblies : tradeAssemblies.slice(0, 1)).map(
      (assembly) => ({
        assemblyId: assembly.id,
        section: null,
        previousId: null,
        product: PRODUCT.exec(allText)?.[0] ?? null,
        isOptional: false,
        quantities: deriveQuantities(assembly, input),
        options: Object.entries(OPTION_KEYWORDS).map(([name, pattern]) => ({
          name,
          value: pattern.exec(allText)?.[0] ?? '',
        })),
      }),
    ),
    customLines: uniq(allText.toLowerCase().match(CUSTOM_WORK) ?? []).map((description) => ({
      description,
      section: null,
      trade: project.trade,
      kind: 'task',
      isOptional: false,
      sourceIds: notes
        .filter(({ text }) => text.toLowerCase().includes(description))
        .map(({ id }) => id),
      unit: 'job',
      terms: [],
    })),
  };
}
