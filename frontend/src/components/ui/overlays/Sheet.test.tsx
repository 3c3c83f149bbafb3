import { renderNewProject } from '@gablebid/dev/testing/jest/capture/captureScreens';
import { fillField, pressControl } from '@gablebid/dev/testing/jest/renderApp';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, ScrollView, TextInput } from 'react-native';

async function openSheet() {
  await renderNewProject();
  await pressControl('Add measurement');
  await screen.findByLabelText('Value');
}

function countLockedScreens() {
  return screen.root.findAll(
    ({ type, props }) => type === 'RNSScreen' && props.gestureEnabled === false,
  ).length;
}

describe('with a screen reader', () => {
  beforeEach(() => AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true));
  afterEach(() => AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false));

  test('hides the screen until the escape gesture closes the sheet', async () => {
    await openSheet();
    expect(screen.queryByLabelText('Add measurement')).not.toBeOnTheScreen();

    fireEvent(screen.getByTestId('sheet'), 'accessibilityEscape');

    expect(await screen.findByLabelText('Add measurement')).toBeOnTheScreen();
  });

  test('hides the sheet behind a confirmation', async () => {
    await openSheet();
    await fillField('Value', '12');

    await pressControl('Close');

    await screen.findByText('Discard changes?');
    expect(screen.queryByLabelText('Value')).not.toBeOnTheScreen();
  });
});

test('dismisses the keyboard of the screen below', async () => {
  await renderNewProject();
  await screen.findByLabelText('Add measurement');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await pressControl('Add measurement');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('disables swipe-back in every stack while it has unsaved input', async () => {
  await openSheet();

  await fillField('Value', '12');
  await waitFor(() => expect(countLockedScreens()).toBeGreaterThanOrEqual(2));

  await fillField('Value', '');
  await waitFor(() => expect(countLockedScreens()).toBe(0));
});

test('scrolls to the focused field after the keyboard shrinks it', async () => {
  await openSheet();
  const scrollView = within(screen.getByTestId('sheet')).UNSAFE_getAllByType(ScrollView)[0];
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, 500, 350, 56),
  });

  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });

  await waitFor(() => expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({ y: 272 }));
});
