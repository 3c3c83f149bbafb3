import { defineAssembly, type MaterialRule } from '../assembly';
import {
  defineCount,
  defineFlag,
  defineInput,
  defineSides,
  NON_ADDITIVE,
  REQUIRED,
} from '../inputs/inputDefinition';
import { addTerms, convertToSquares, multiplyTerms, roundUp, scaleTerm } from '../term';
import { getPitchFactor, getRoofArea, sumEdges } from './roofGeometry';
import { defineJobCharge, DISPOSAL, REMOVAL_INPUT } from './sharedRules';

const MIN_SHINGLE_PITCH = 2;
const MIN_SINGLE_UNDERLAYMENT_PITCH = 4;
const MIN_STEEP_PITCH = 7;
const ICE_BARRIER_WIDTH_INCHES = 36;
const ICE_BARRIER_INSIDE_WALL_INCHES = 24;

const PENETRATION_INPUTS = [
  defineCount('pipeCount', 'pipe boots'),
  defineInput('flashingLength', 'Flashing length', 'length'),
];

const PENETRATION_MATERIALS: MaterialRule<'pipeCount' | 'flashingLength'>[] = [
  { key: 'flashing', description: 'Flashing', unit: 'lf', demand: 'flashingLength' },
  { key: 'pipeBoots', description: 'Pipe boots', unit: 'each', demand: 'pipeCount' },
];

const SHINGLES: Omit<MaterialRule<never>, 'demand'> = {
  key: 'shingles',
  description: 'Shingles',
  unit: 'bundle',
  coverage: 100 / 3,
  demandUnit: 'sqft',
  isCountedPerSquare: true,
  main: { noun: 'shingles' },
};

const roofReplacement = defineAssembly({
  id: 'roof_replacement',
  trade: 'roofing',
  label: 'Roof replacement',
  description: 'Tear-off, asphalt shingles, underlayment and edges',
  inputs: [
    defineInput('roofArea', 'Roof area', 'area', { ...REQUIRED, alternativeName: 'footprintArea' }),
    defineInput('footprintArea', 'Footprint', 'area', {
      sideNames: ['footprintLength', 'footprintWidth'],
    }),
    ...defineSides('footprint'),
    defineInput('pitch', 'Roof pitch', 'pitch', {
      ...NON_ADDITIVE,
      defaultValue: 6,
      allowsZero: true,
      range: [0, 36],
      isProminent: true,
    }),
    defineInput('roofShape', 'Roof shape', 'choice', {
      defaultValue: 'gable',
      isProminent: true,
      choices: [
        { value: 'gable', label: 'Gable' },
        { value: 'hip', label: 'Hip' },
        { value: 'complex', label: 'Complex' },
      ],
    }),
    defineInput('eaveLength', 'Eave length', 'length', { isDerived: true }),
    defineInput('rakeLength', 'Rake length', 'length', { isDerived: true }),
    defineInput('ridgeLength', 'Ridge length', 'length', { isDerived: true }),
    defineInput('hipLength', 'Hip length', 'length', { isDerived: true }),
    defineInput('valleyLength', 'Valley length', 'length'),
    defineInput('ventLength', 'Ridge vent length', 'length'),
    ...PENETRATION_INPUTS,
    defineCount('deckingSheetCount', 'decking sheets'),
    defineCount('layerCount', 'old layers', { ...NON_ADDITIVE, defaultValue: 1, allowsZero: true }),
    defineInput('overhangInches', 'Overhang', 'inches', {
      ...NON_ADDITIVE,
      defaultValue: 12,
      allowsZero: true,
    }),
    defineFlag('hasIceBarrier', 'Ice barrier', true),
    REMOVAL_INPUT,
  ],
  findProblem(inputs) {
    if (!inputs.has('roofArea') && !inputs.has('pitch')) return { inputName: 'pitch' };
    if (inputs.getNumber('pitch') >= MIN_SHINGLE_PITCH) return null;
    return {
      inputName: 'pitch',
      reason: `Shingles need a pitch of ${MIN_SHINGLE_PITCH}/12 or more.`,
    };
  },
  tasks: [
    {
      key: 'tearOff',
      description: 'Tear off shingles',
      // The quantity already counts every layer, so a two-layer price would charge them twice.
      describe: (inputs) =>
        `Tear off shingles, ${inputs.getNumber('layerCount') > 1 ? 'per layer' : '1 layer'}`,
      unit: 'square',
      when: 'includesRemoval',
      demand: (inputs) =>
        multiplyTerms(convertToSquares(getRoofArea(inputs)), inputs.getTerm('layerCount')),
    },
    {
      key: 'install',
      description: 'Install shingles',
      unit: 'square',
      demand: (inputs) => convertToSquares(getRoofArea(inputs)),
      includes: ['shingles', 'nails'],
    },
    {
      key: 'steepSurcharge',
      description: 'Steep roof surcharge',
      unit: 'square',
      when: (inputs) => inputs.getNumber('pitch') >= MIN_STEEP_PITCH,
      demand: (inputs) => convertToSquares(getRoofArea(inputs)),
    },
    {
      key: 'replaceDecking',
      description: 'Replace decking',
      unit: 'sheet',
      demand: 'deckingSheetCount',
      includes: ['decking'],
    },
    defineJobCharge('permit', 'Permit'),
  ],
  materials: [
    {
      ...SHINGLES,
      demand: getRoofArea,
      wastePct: (inputs) => (inputs.getText('roofShape') === 'complex' ? 15 : 10),
    },
    {
      key: 'starter',
      description: 'Starter strip',
      unit: 'bundle',
      demand: (inputs) => sumEdges(inputs, 'eaveLength', 'rakeLength'),
      coverage: 100,
      demandUnit: 'lf',
      wastePct: 5,
    },
    {
      key: 'ridgeCap',
      description: 'Ridge cap',
      unit: 'bundle',
      demand: (inputs) => sumEdges(inputs, 'ridgeLength', 'hipLength'),
      coverage: 25,
      demandUnit: 'lf',
      wastePct: 10,
    },
    {
      key: 'dripEdge',
      description: 'Drip edge',
      unit: 'piece',
      demand: (inputs) => sumEdges(inputs, 'eaveLength', 'rakeLength'),
      coverage: 10,
      demandUnit: 'lf',
      wastePct: 10,
    },
    {
      key: 'underlayment',
      description: 'Synthetic underlayment',
      unit: 'roll',
      demand: (inputs) =>
        inputs.getNumber('pitch') < MIN_SINGLE_UNDERLAYMENT_PITCH
          ? scaleTerm(getRoofArea(inputs), 2, 'layers on a low slope')
          : getRoofArea(inputs),
      coverage: 1000,
      demandUnit: 'sqft',
      wastePct: 10,
    },
    {
      key: 'iceBarrier',
      description: 'Ice barrier',
      unit: 'roll',
      when: 'hasIceBarrier',
      demand(inputs) {
        const runInches = inputs.getNumber('overhangInches') + ICE_BARRIER_INSIDE_WALL_INCHES;
        const rowCount = roundUp(
          (runInches * getPitchFactor(inputs).value) / ICE_BARRIER_WIDTH_INCHES,
        );
        const eaves = scaleTerm(
          sumEdges(inputs, 'eaveLength'),
          rowCount,
          rowCount === 1 ? 'row' : 'rows',
        );
        return addTerms(eaves, inputs.getTerm('valleyLength'));
      },
      coverage: 66.7,
      demandUnit: 'lf',
      wastePct: 10,
    },
    {
      key: 'nails',
      description: 'Roofing nails',
      unit: 'box',
      demand: (inputs) => scaleTerm(convertToSquares(getRoofArea(inputs)), 320, 'nails'),
      coverage: 7200,
      demandUnit: 'each',
      wastePct: 10,
    },
    { key: 'ridgeVent', description: 'Ridge vent', unit: 'lf', demand: 'ventLength' },
    ...PENETRATION_MATERIALS,
    { key: 'decking', description: 'Roof decking', unit: 'sheet', demand: 'deckingSheetCount' },
    {
      key: 'dumpster',
      description: 'Dumpster',
      unit: 'each',
      when: 'includesRemoval',
      demand: (inputs) =>
        scaleTerm(multiplyTerms(getRoofArea(inputs), inputs.getTerm('layerCount')), 3, 'lb'),
      coverage: 8000,
      demandUnit: 'lb',
    },
  ],
});

const roofRepair = defineAssembly({
  id: 'roof_repair',
  trade: 'roofing',
  label: 'Roof repair',
  description: 'Patch shingles, flashing and pipe boots',
  inputs: [defineInput('repairArea', 'Repair area', 'area', REQUIRED), ...PENETRATION_INPUTS],
  tasks: [
    {
      key: 'repair',
      description: 'Repair shingle roof',
      unit: 'sqft',
      demand: 'repairArea',
      includes: ['shingles'],
    },
    DISPOSAL,
  ],
  materials: [{ ...SHINGLES, demand: 'repairArea', wastePct: 15 }, ...PENETRATION_MATERIALS],
});

export const ROOFING_ASSEMBLIES = [roofReplacement, roofRepair];
