import fc from 'fast-check';

import {
  addPhotoMark,
  createPhotoEdit,
  dragPhotoCrop,
  dragPhotoText,
  rotatePhotoEdit,
} from './photoEdit';

const edit = { ...createPhotoEdit(400, 300), crop: { x: 10, y: 20, width: 200, height: 100 } };

test('rotates the crop and the marks with the picture', () => {
  const markedEdit = addPhotoMark(edit, {
    type: 'arrow',
    from: { x: 10, y: 20 },
    to: { x: 50, y: 60 },
  });

  expect(rotatePhotoEdit(markedEdit)).toMatchObject({
    rotationDegrees: 90,
    crop: { x: 180, y: 10, width: 100, height: 200 },
    marks: [{ from: { x: 280, y: 10 }, to: { x: 240, y: 50 } }],
  });
});

test('moves the crop with a drag from its middle', () => {
  expect(dragPhotoCrop(edit, { x: 100, y: 70 }, { x: 130, y: 0 }, 10).crop).toEqual({
    x: 40,
    y: 0,
    width: 200,
    height: 100,
  });
});

test('resizes the crop with a drag from an edge', () => {
  expect(dragPhotoCrop(edit, { x: 12, y: 70 }, { x: 62, y: 90 }, 10).crop).toEqual({
    x: 60,
    y: 20,
    width: 150,
    height: 100,
  });
});

test('keeps the crop on whole pixels inside the photo after any drags and rotations', () => {
  const coordinate = fc.double({ min: -100, max: 500, noNaN: true });
  const point = fc.record({ x: coordinate, y: coordinate });

  fc.assert(
    fc.property(fc.array(fc.tuple(point, point)), (drags) => {
      const { crop, width, height } = drags.reduce(
        (current, [from, to]) => rotatePhotoEdit(dragPhotoCrop(current, from, to, 40)),
        edit,
      );
      const margins = [crop.x, crop.y, width - crop.x - crop.width, height - crop.y - crop.height];
      return (
        crop.width > 0 &&
        crop.height > 0 &&
        margins.every((margin) => Number.isInteger(margin) && margin >= 0)
      );
    }),
    { seed: 1 },
  );
});

test('drags only the nearest text', () => {
  const marks = [
    { type: 'text', center: { x: 20, y: 30 } },
    { type: 'text', center: { x: 150, y: 90 } },
  ];

  expect(dragPhotoText({ ...edit, marks }, { x: 140, y: 80 }, { x: 130, y: 85 }).marks).toEqual([
    marks[0],
    { type: 'text', center: { x: 140, y: 95 } },
  ]);
});
