import type { LineKind, Trade } from '@gablebid/domain';

interface PriceGroup {
  trade: Trade;
  kind: LineKind;
  markupPct: number;
  rows: [name: string, unit: string, unitCostCents: number, sku?: string][];
}

/** "Ridge vent" is absent on purpose, so that the demo's roof estimate has a line that needs a price. */
export const DEMO_PRICE_GROUPS: PriceGroup[] = [
  {
    trade: 'roofing',
    kind: 'task',
    markupPct: 25,
    rows: [
      ['Tear off shingles', 'square', 6000],
      ['Install shingles', 'square', 13500],
      ['Steep roof surcharge', 'square', 3500],
      ['Replace decking', 'sheet', 4200],
      ['Roof repair', 'sqft', 950],
      ['Roofing permit', 'job', 28000],
      ['Debris disposal', 'job', 15000],
      ['Emergency tarp', 'job', 32500],
    ],
  },
  {
    trade: 'roofing',
    kind: 'material',
    markupPct: 20,
    rows: [
      ['ARCH SHNGL 30YR', 'bundle', 4000, 'RF-1030'],
      ['Starter strip', 'bundle', 5200, 'RF-1110'],
      ['Hip & ridge cap', 'bundle', 6400, 'RF-1120'],
      ['Drip edge', 'piece', 1500, 'RF-2010'],
      ['Synthetic underlayment', 'roll', 11000, 'RF-3010'],
      ['Ice & water shield', 'roll', 9800, 'RF-3020'],
      ['Coil roofing nails', 'box', 4800, 'RF-4012'],
      ['Flashing, galvanized', 'lf', 340, 'RF-2040'],
      ['Pipe boot', 'each', 1650, 'RF-2060'],
      ['OSB decking 7/16"', 'sheet', 1875, 'LB-0716'],
      ['Dumpster', 'each', 47500],
      ['Roof cement', 'tube', 725, 'RF-5010'],
    ],
  },
  {
    trade: 'exteriors',
    kind: 'task',
    markupPct: 25,
    rows: [
      ['Remove siding', 'square', 6500],
      ['Install siding', 'square', 21000],
      ['Remove gutters', 'lf', 110],
      ['Install gutters', 'lf', 425],
      ['Replace fascia board', 'lf', 850],
      ['Debris disposal', 'job', 18000],
    ],
  },
  {
    trade: 'exteriors',
    kind: 'material',
    markupPct: 20,
    rows: [
      ['Vinyl siding D4', 'square', 14500, 'EX-1044'],
      ['House wrap', 'roll', 16500, 'EX-1210'],
      ['Siding starter strip', 'piece', 780, 'EX-1310'],
      ['J-channel', 'piece', 925, 'EX-1320'],
      ['Outside corner post', 'piece', 2850, 'EX-1330'],
      ['Gutter 5" K-style alum', 'lf', 360, 'GT-0500'],
      ['Downspout 2x3', 'lf', 290, 'GT-0523'],
      ['Gutter hanger', 'each', 165, 'GT-0540'],
      ['Downspout elbow', 'each', 425, 'GT-0550'],
      ['Gutter end cap', 'each', 275, 'GT-0560'],
      ['Gutter corner', 'each', 1350, 'GT-0570'],
      ['Leaf guard', 'lf', 310, 'GT-0590'],
    ],
  },
  {
    trade: 'painting',
    kind: 'task',
    markupPct: 30,
    rows: [
      ['Surface prep', 'sqft', 30],
      ['Paint walls', 'sqft', 110],
      ['Paint ceiling', 'sqft', 125],
      ['Paint trim', 'lf', 165],
      ['Pressure wash', 'sqft', 22],
      ['Scrape loose paint', 'sqft', 45],
      ['Paint exterior walls', 'sqft', 145],
      ['Clean deck', 'sqft', 55],
      ['Stain deck', 'sqft', 140],
      ['Stain railing', 'lf', 450],
      ['Lead-safe work practices', 'job', 35000],
    ],
  },
  {
    trade: 'painting',
    kind: 'material',
    markupPct: 20,
    rows: [
      ['INT WALL PAINT EGGSHELL', 'gallon', 4600, 'PT-2101'],
      ['Ceiling paint, flat', 'gallon', 3400, 'PT-2001'],
      ['Trim paint, semi-gloss', 'gallon', 5800, 'PT-2301'],
      ['EXT PAINT SATIN', 'gallon', 5900, 'PT-3201'],
      ['Primer', 'gallon', 2900, 'PT-1001'],
      ['Deck stain', 'gallon', 4900, 'PT-4101'],
      ['Painter’s caulk', 'tube', 385, 'PT-9010'],
    ],
  },
  {
    trade: 'flooring',
    kind: 'task',
    markupPct: 25,
    rows: [
      ['Remove flooring', 'sqft', 110],
      ['Install plank flooring', 'sqft', 240],
      ['Install floor tile', 'sqft', 725],
      ['Install carpet', 'sqyd', 650],
      ['Reset toilet', 'each', 14000],
      ['Move furniture', 'hour', 5500],
      ['Debris disposal', 'job', 16000],
    ],
  },
  {
    trade: 'flooring',
    kind: 'material',
    markupPct: 20,
    rows: [
      ['LVP 20MIL CLICK', 'box', 7400, 'FL-2024'],
      ['Floor underlayment', 'roll', 3800, 'FL-3010'],
      ['Shoe molding', 'lf', 95, 'FL-4010'],
      ['Transition strip', 'each', 2600, 'FL-4050'],
      ['Porcelain tile 12x24', 'sqft', 365, 'TL-1224'],
      ['Thinset 50 lb', 'bag', 2400, 'TL-5050'],
      ['Grout 25 lb', 'bag', 2150, 'TL-5125'],
      ['Backer board', 'sheet', 1480, 'TL-6035'],
      ['Carpet pad', 'sqyd', 520, 'CP-2008'],
    ],
  },
  {
    trade: 'landscaping',
    kind: 'task',
    markupPct: 25,
    rows: [
      ['Remove fence', 'lf', 400],
      ['Install wood fence', 'lf', 1300],
      ['Debris disposal', 'job', 22000],
    ],
  },
  {
    trade: 'landscaping',
    kind: 'material',
    markupPct: 20,
    rows: [
      ['Fence post 4x4x8', 'each', 1890, 'LB-4408'],
      ['Fence rail 2x4x8', 'each', 760, 'LB-2408'],
      ['Cedar fence picket', 'each', 395, 'LB-1606'],
      ['Concrete mix 60 lb', 'bag', 560, 'MS-0060'],
      ['Fence gate', 'each', 16500, 'FN-0400'],
    ],
  },
];
