import { buildLineItem, buildPriceItem } from '@gablebid/dev/testing/builders';

import { calculateTakeoff } from '../takeoff';
import { findCoveredLineItems } from './findCoveredLineItems';

const installedItem = buildPriceItem({
  name: 'Wall paint, labor and materials included',
  trade: 'painting',
});
const priceItems = [installedItem];

/** Gives the lines that satisfy `isInstalled` an installed price and returns what the first of them covers. */
function findCoveredInRooms(rooms, isInstalled) {
  const takeoff = calculateTakeoff(
    rooms.map((id) => ({
      id,
      section: id,
      assemblyId: 'interior_painting',
      inputs: { wallArea: 400, ceilingArea: 150 },
    })),
  );
  const lineItems = takeoff.lines.map((line) =>
    buildLineItem({ ...line, priceItemId: isInstalled(line) ? installedItem.id : null }),
  );
  return findCoveredLineItems(lineItems.find(isInstalled), { lineItems, priceItems, takeoff }).map(
    ({ lineKey }) => lineKey,
  );
}

test('an installed task covers its material', () => {
  expect(findCoveredInRooms(['Hall'], ({ lineKey }) => lineKey === 'paintWalls')).toEqual([
    'wallPaint',
  ]);
});

test('an installed material covers the task of every room that uses it', () => {
  expect(findCoveredInRooms(['Hall', 'Den'], ({ lineKey }) => lineKey === 'wallPaint')).toEqual([
    'paintWalls',
    'paintWalls',
  ]);
});

test('a material that another room still needs is not covered', () => {
  const isHallWalls = ({ lineKey, section }) => lineKey === 'paintWalls' && section === 'Hall';

  expect(findCoveredInRooms(['Hall', 'Den'], isHallWalls)).toEqual([]);
});

describe('a task outside the templates', () => {
  const materials = [
    buildLineItem({ description: 'Skylight' }),
    buildLineItem({ description: 'Shingles' }),
  ];

  function findCoveredByTask(priceItemId) {
    const task = buildLineItem({ kind: 'task', description: 'Install skylight', priceItemId });
    return findCoveredLineItems(task, {
      lineItems: [task, ...materials],
      priceItems,
      takeoff: calculateTakeoff([]),
    });
  }

  test('covers the material that it names', () => {
    expect(findCoveredByTask(installedItem.id)).toEqual([materials[0]]);
  });

  test('covers nothing without an installed price', () => {
    expect(findCoveredByTask(null)).toEqual([]);
  });
});
