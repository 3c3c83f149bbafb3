import { buildCaptureWithKeys } from '@gablebid/dev/testing/builders/captureBuilders';
import { buildChildOf, buildMeasurement } from '@gablebid/dev/testing/builders/coreBuilders';
import {
  addFromLibrary,
  createPhotoAsset,
  objectStore,
  renderNewProject,
} from '@gablebid/dev/testing/jest/capture/captureScreens';
import { fillField, pressControl, renderApp } from '@gablebid/dev/testing/jest/renderApp';
import { buildWav } from '@gablebid/dev/testing/media/captureFiles';
import {
  createCompanyWithProject,
  createMemberAccount,
  readFromServer,
  saveOnServer,
} from '@gablebid/dev/testing/server';
import { buildTranscriptFields } from '@gablebid/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { mockAudioPlayer } from 'expo-audio';
import { mockVideoPlayer, useVideoPlayer } from 'expo-video';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const RECORDING_FIELDS = {
  durationSeconds: 90,
  transcriptState: 'done',
  ...buildTranscriptFields([
    { startSeconds: 0, endSeconds: 20, text: 'South slope first.' },
    { startSeconds: 20, endSeconds: 30, text: 'The rich vent is cracked.' },
  ]),
};

async function renderViewer(fields, { query = '', isTeammate = false, services = {} } = {}) {
  const { member: owner, project } = await createCompanyWithProject();
  const capture = buildCaptureWithKeys({ ...buildChildOf(project), ...fields });
  await saveOnServer('captures', [capture]);
  const member = isTeammate
    ? await createMemberAccount({ orgId: owner.orgId, role: 'member' })
    : owner;
  await renderApp({
    member,
    services,
    url: `/projects/${project.id}/captures/${capture.id}${query}`,
  });
  return capture;
}

function waitForFields(collection, id, expectedFields) {
  return waitFor(async () =>
    expect(await readFromServer(collection, id)).toMatchObject(expectedFields),
  );
}

test('seeks the video to a pressed marker', async () => {
  await renderViewer({ ...RECORDING_FIELDS, kind: 'walkthrough', markerSeconds: [68] });

  await pressControl('1:08');

  expect(mockVideoPlayer.currentTime).toBe(68);
});

test('seeks a voice note to a pressed transcript segment', async () => {
  await renderViewer({ ...RECORDING_FIELDS, kind: 'voice' });

  await pressControl(/rich vent/);

  expect(mockAudioPlayer.seekTo).toHaveBeenLastCalledWith(20);
});

test.each([
  ['seeks a voice note when a drag ends', State.END, 1],
  ['does not seek when scrolling cancels the drag', State.CANCELLED, 0],
])('%s', async (_title, state, seekCount) => {
  await renderViewer({ ...RECORDING_FIELDS, kind: 'voice' });
  await screen.findByRole('button', { name: 'Play', disabled: false });
  mockAudioPlayer.seekTo.mockClear();

  act(() =>
    fireGestureHandler(getByGestureTestId('seek-drag'), [{ state: State.ACTIVE }, { state }]),
  );

  expect(mockAudioPlayer.seekTo).toHaveBeenCalledTimes(seekCount);
});

test('starts at the time in the link', async () => {
  await renderViewer({ ...RECORDING_FIELDS, kind: 'video' }, { query: '?at=42' });
  await screen.findByText('South slope first.');

  mockVideoPlayer.emit('statusChange', { status: 'readyToPlay' });

  expect(mockVideoPlayer.seekBy).toHaveBeenLastCalledWith(42);
});

test('requests a new URL when a failed video is retried', async () => {
  const getUrl = jest.fn(async () => 'https://files.test/expired');
  await renderViewer(
    { ...RECORDING_FIELDS, kind: 'video' },
    { services: { mediaStore: { getUrl } } },
  );
  await screen.findByText('South slope first.');
  act(() => mockVideoPlayer.emit('statusChange', { status: 'error' }));

  getUrl.mockResolvedValue('https://files.test/renewed');
  await pressControl('Retry');

  await waitFor(() => expect(useVideoPlayer.mock.lastCall[0]).toBe('https://files.test/renewed'));
});

test('reloads a voice note that failed to play', async () => {
  await renderViewer({ ...RECORDING_FIELDS, kind: 'voice' });
  await screen.findByRole('button', { name: 'Play', disabled: false });

  act(() => mockAudioPlayer.emit('playbackStatusUpdate', { error: 'Source error' }));
  await screen.findByText('The recording could not be played.');
  await pressControl('Retry');

  expect(mockAudioPlayer.replace).toHaveBeenCalledTimes(1);
});

test('saves the owner’s correction of a transcript', async () => {
  const { id } = await renderViewer({ ...RECORDING_FIELDS, kind: 'voice' });

  await pressControl('Correct the text at 0:20');
  await fillField('What was said', 'The ridge vent is cracked.');
  await pressControl('Save');

  await waitForFields('captures', id, {
    transcript: 'South slope first. The ridge vent is cracked.',
  });
});

test('transcribes again after Retry', async () => {
  const { storageKey } = await renderViewer({
    kind: 'voice',
    transcriptState: 'failed',
    transcriptErrorCode: 'model_unavailable',
  });
  await objectStore.putObject(storageKey, buildWav(1));

  await screen.findByText('Transcript failed');
  await pressControl('Retry');

  expect(await screen.findByText(/Sample transcript/)).toBeOnTheScreen();
});

test('shows a transcription past its deadline as failed', async () => {
  await renderViewer({
    kind: 'voice',
    transcriptState: 'pending',
    transcriptDeadlineAt: Date.now() - 1,
  });

  expect(await screen.findByText('This took too long. Try again.')).toBeOnTheScreen();
});

test('offers a teammate no correction, caption or deletion', async () => {
  await renderViewer({ ...RECORDING_FIELDS, kind: 'voice' }, { isTeammate: true });

  await screen.findByText('South slope first.');

  expect(screen.queryByRole('button', { name: /Correct|caption|Delete/ })).not.toBeOnTheScreen();
});

test('saves a caption', async () => {
  const { id } = await renderViewer({ kind: 'photo' });

  await pressControl('Add a caption');
  await fillField('Caption', ' Hail damage ');
  await pressControl('Save');

  await waitForFields('captures', id, { caption: 'Hail damage' });
});

async function editMeasurement(value, fieldLabel, text) {
  const { id, orgId, projectId, createdBy } = await renderViewer({ kind: 'measurement' });
  await saveOnServer('measurements', [
    buildMeasurement({ id, captureId: id, orgId, projectId, createdBy, value }),
  ]);
  await pressControl('Edit measurement');
  await fillField(fieldLabel, text);
  await pressControl('Save measurement');
  return id;
}

test('saves an edited measurement', async () => {
  const id = await editMeasurement(2400, 'Value', '2,650');

  await waitForFields('measurements', id, { value: 2650, unit: 'sqft' });
});

test('keeps the exact value of a renamed measurement', async () => {
  const id = await editMeasurement(5000 / 3, 'Label', 'Garage');

  await waitForFields('measurements', id, { label: 'Garage', value: 5000 / 3 });
});

test('deletes a capture after confirmation', async () => {
  const { id } = await renderViewer({ kind: 'photo' });

  await pressControl('Delete capture');
  await pressControl('Delete');

  await screen.findByRole('tab', { name: 'Home' });
  expect(await readFromServer('captures', id)).toBeUndefined();
});

test('deletes an unsent capture without a connection', async () => {
  const { services } = await renderNewProject();
  await screen.findByText('No captures yet');
  services.networkMonitor.setOnline(false);
  await addFromLibrary([await createPhotoAsset()]);

  await pressControl('Photo');
  await pressControl('Delete capture');
  await pressControl('Delete');

  expect(await screen.findByText('No captures yet')).toBeOnTheScreen();
});
