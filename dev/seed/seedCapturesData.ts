import type { MeasurementUnit } from '@gablebid/domain';

import type { PictureName } from './pictures';
import type { DemoProjectName } from './seedContext';

export interface DemoJobsite {
  projectName: Exclude<DemoProjectName, 'gutters'>;
  photos: [pictureName: PictureName, caption: string][];
  measurements: [label: string, value: number, unit: MeasurementUnit][];
}

export const DEMO_JOBSITES: DemoJobsite[] = [
  {
    projectName: 'roof',
    photos: [
      ['roofHouse', 'Front of the house'],
      ['roofDamage', 'Missing shingles on the front slope'],
      ['roofVent', 'Cracked pipe boot'],
    ],
    measurements: [
      ['Roof area', 2400, 'sqft'],
      ['Eave length', 120, 'lf'],
      ['Rake length', 80, 'lf'],
      ['Ridge length', 60, 'lf'],
    ],
  },
  {
    projectName: 'exterior',
    photos: [
      ['exteriorHouse', 'Front of the house'],
      ['exteriorDetail', 'Peeling siding and window trim'],
    ],
    measurements: [
      ['Exterior wall area', 2150, 'sqft'],
      ['Trim length', 340, 'lf'],
      ['Primer area', 260, 'sqft'],
    ],
  },
  {
    projectName: 'painting',
    photos: [
      ['livingRoom', 'Living room'],
      ['bedroom', 'Bedroom'],
    ],
    measurements: [
      ['Living room walls', 544, 'sqft'],
      ['Bedroom walls', 416, 'sqft'],
      ['Ceiling area', 456, 'sqft'],
      ['Trim length', 111, 'lf'],
    ],
  },
  {
    projectName: 'flooring',
    photos: [['kitchen', 'Kitchen']],
    measurements: [
      ['Kitchen length', 18, 'ft'],
      ['Kitchen width', 14.5, 'ft'],
    ],
  },
  {
    projectName: 'fence',
    photos: [['fence', 'Back fence']],
    measurements: [
      ['Fence length', 148, 'lf'],
      ['Fence height', 6, 'ft'],
    ],
  },
];
