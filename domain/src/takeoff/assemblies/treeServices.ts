import { defineAssembly, type TaskRule } from '../assembly';
import { defineJobCharge } from './sharedRules';
import {
  defineCount,
  defineFlag,
  defineInput,
  NON_ADDITIVE,
  REQUIRED,
} from '../inputs/inputDefinition';

const HEIGHT_TIERS = [
  { maxFeet: 30, label: 'up to 30 ft' },
  { maxFeet: 60, label: '30-60 ft' },
  { maxFeet: 80, label: '60-80 ft' },
  { maxFeet: Infinity, label: 'over 80 ft' },
];

const HAULING: TaskRule<'includesHauling'> = {
  ...defineJobCharge('haul', 'Haul away debris'),
  when: 'includesHauling',
};

function defineTreeTask(
  action: string,
  description: string,
): TaskRule<'treeAction' | 'treeHeight' | 'treeCount'> {
  return {
    key: action,
    description,
    describe(inputs) {
      const tier = HEIGHT_TIERS.find(({ maxFeet }) => inputs.getNumber('treeHeight') <= maxFeet);
      return `${description}, ${tier?.label}`;
    },
    variants: HEIGHT_TIERS.map(({ label }) => `${description}, ${label}`),
    unit: 'each',
    when: (inputs) => inputs.getText('treeAction') === action,
    demand: 'treeCount',
  };
}

const treeWork = defineAssembly({
  id: 'tree_work',
  trade: 'tree_services',
  label: 'Tree work',
  description: 'Remove or prune trees of about the same height',
  inputs: [
    defineInput('treeAction', 'Work to do', 'choice', {
      ...REQUIRED,
      question: 'Are the trees being removed or pruned?',
      choices: [
        { value: 'remove', label: 'Remove' },
        { value: 'prune', label: 'Prune' },
      ],
    }),
    defineCount('treeCount', 'trees', REQUIRED),
    defineInput('treeHeight', 'Tree height', 'length', { ...NON_ADDITIVE, ...REQUIRED }),
    defineFlag('includesHauling', 'Haul away debris', true),
  ],
  tasks: [defineTreeTask('remove', 'Remove tree'), defineTreeTask('prune', 'Prune tree'), HAULING],
  materials: [],
});

const stumpGrinding = defineAssembly({
  id: 'stump_grinding',
  trade: 'tree_services',
  label: 'Stump grinding',
  description: 'Priced by the inch, measured across at ground level',
  inputs: [
    defineInput('diameterInches', 'Stump diameter', 'inches', {
      ...REQUIRED,
      isList: true,
      question: 'How wide is each stump at ground level?',
    }),
    defineFlag('includesHauling', 'Haul away debris', false),
  ],
  tasks: [
    { key: 'grind', description: 'Grind stumps', unit: 'in', demand: 'diameterInches' },
    HAULING,
  ],
  materials: [],
});

export const TREE_SERVICE_ASSEMBLIES = [treeWork, stumpGrinding];
