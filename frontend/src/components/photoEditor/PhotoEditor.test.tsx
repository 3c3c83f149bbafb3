import {
  addFromLibrary,
  createPhotoAsset,
  objectStore,
  renderNewProject,
  waitForUploads,
} from '@gablebid/dev/testing/jest/capture/captureScreens';
import { pressControl } from '@gablebid/dev/testing/jest/renderApp';
import { readColorAt } from '@gablebid/dev/testing/media/capturePhotos';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import Svg, { Image } from 'react-native-svg';

/** Opens a photo stored as 800×600 with EXIF orientation 6, shown at half size with red on top. */
async function renderEditor() {
  const { project } = await renderNewProject();
  await addFromLibrary([await createPhotoAsset({ width: 800, height: 600, orientation: 6 })]);
  await pressControl('Photo');
  await pressControl('Edit photo');
  fireEvent(await screen.findByTestId('editor-viewport'), 'layout', {
    nativeEvent: { layout: { width: 300, height: 400 } },
  });
  return project;
}

async function dragOnPhoto([fromX, fromY], [x, y]) {
  // Gesture Handler applies new callbacks asynchronously.
  await screen.findByLabelText('Photo being edited');
  act(() =>
    fireGestureHandler(getByGestureTestId('editor-drag'), [
      { x, y, translationX: x - fromX, translationY: y - fromY },
    ]),
  );
}

test('crops a photo with EXIF orientation 6 where the user saw it, as a new version', async () => {
  const project = await renderEditor();

  await pressControl('Crop and rotate', 'tab');
  await dragOnPhoto([300, 400], [250, 180]);
  await pressControl('Save as new version');

  const [original, version] = await waitForUploads(project, 2);
  expect(version).toMatchObject({ parentCaptureId: original.id, width: 500, height: 360 });
  expect(await readColorAt(await objectStore.getObject(version.storageKey), 0.95, 0.95)).toBe(
    'red',
  );
});

test('undoes only the last step', async () => {
  const project = await renderEditor();

  await pressControl('Crop and rotate', 'tab');
  await pressControl('Rotate');
  await pressControl('Rotate');
  await pressControl('Undo');
  await pressControl('Save as new version');

  const [, version] = await waitForUploads(project, 2);
  expect(version).toMatchObject({ width: 800, height: 600 });
  expect(await readColorAt(await objectStore.getObject(version.storageKey), 0.9, 0.5)).toBe('red');
});

test('draws markup on a surface with the photo’s pixels whatever the device scale', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(4);
  const project = await renderEditor();

  await dragOnPhoto([20, 20], [150, 200]);
  await pressControl('Save as new version');
  const image = await waitFor(() => screen.UNSAFE_getByType(Image));
  const surface = screen
    .UNSAFE_getAllByType(Svg)
    .find((svg) => svg.findAllByType(Image).length > 0);
  expect(surface.props).toMatchObject({ width: 150, height: 200 });
  surface.instance.toDataURL = (onRendered) => onRendered(image.props.href.split(',')[1]);
  image.props.onLoad();

  const [, version] = await waitForUploads(project, 2);
  expect(version).toMatchObject({ width: 600, height: 800 });
});
