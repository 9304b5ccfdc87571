import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';

import { createFakeMicrophone } from '../../../../testing/fakeAudio';
import { renderApp } from '../../../../testing/renderApp';
import * as toolsLayout from '../getToolsLayout';

function pressByRole(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
}

async function openTools(microphoneOptions) {
  const microphone = createFakeMicrophone(microphoneOptions);
  const { adapters } = await renderApp({ adapters: { microphone } });
  await act(async () => pressByRole('tab', 'Tools'));
  return adapters;
}

async function startMetronome() {
  const adapters = await openTools();
  pressByRole('radio', 'Metronome');
  pressByRole('button', 'Start');
  await waitFor(() => expect(adapters.audio.getPlayingPlayers()).toHaveLength(1));
  return adapters;
}

const appStateListeners = new Set();

function changeAppState(appState) {
  return act(async () => appStateListeners.forEach((listener) => listener(appState)));
}

beforeEach(() => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

describe('tuner', () => {
  test('shows the note, the cents and the frequency', async () => {
    const { microphone } = await openTools();

    act(() => microphone.sendTone(108.7));

    expect(screen.getByLabelText('Note A2')).toBeOnTheScreen();
    expect(screen.getByLabelText('−21 cents')).toBeOnTheScreen();
    expect(screen.getByLabelText('108.7 Hz')).toBeOnTheScreen();
    expect(screen.getByText('Flat, tune up')).toBeOnTheScreen();
  });

  test('measures from a changed A4 reference', async () => {
    const { microphone } = await openTools();

    await act(async () => pressByRole('button', 'Increase A4 reference'));
    act(() => microphone.sendTone(441));

    expect(screen.getByLabelText('0 cents')).toBeOnTheScreen();
  });

  test('follows the pitch without rendering the screen', async () => {
    const { microphone } = await openTools();
    const getToolsLayout = jest.spyOn(toolsLayout, 'getToolsLayout');

    [440, 445, 330].forEach((frequencyHz) => act(() => microphone.sendTone(frequencyHz)));
    expect(getToolsLayout).not.toHaveBeenCalled();

    // The spy does see a render of the screen.
    await act(async () => pressByRole('radio', 'Metronome'));
    expect(getToolsLayout).toHaveBeenCalled();
  });

  test('prompts for the microphone only after Start listening', async () => {
    const { microphone } = await openTools({ permission: 'undetermined' });
    expect(microphone.requestPermission).not.toHaveBeenCalled();

    pressByRole('button', 'Start listening');

    expect(await screen.findByText('Play a note')).toBeOnTheScreen();
  });

  test('offers the system settings when the microphone is denied', async () => {
    const { microphone } = await openTools({ permission: 'denied' });
    expect(screen.getByText('Microphone needed for tuning')).toBeOnTheScreen();

    pressByRole('button', 'Open settings');

    expect(microphone.openSettings).toHaveBeenCalled();
  });

  test('listens on return from the system settings with the permission', async () => {
    const { microphone } = await openTools({ permission: 'denied' });
    await changeAppState('background');
    microphone.permission = 'granted';

    await changeAppState('active');

    expect(microphone.isRecording()).toBe(true);
  });

  test('releases the microphone in the background', async () => {
    const { microphone } = await openTools();
    expect(microphone.isRecording()).toBe(true);

    await changeAppState('background');

    expect(microphone.isRecording()).toBe(false);
  });

  test('releases the microphone on another tab', async () => {
    const { microphone } = await openTools();

    await act(async () => pressByRole('tab', 'Library'));

    expect(microphone.isRecording()).toBe(false);
  });

  test('plays the reference tone at the chosen note and octave', async () => {
    await openTools();
    await act(async () => pressByRole('button', 'Play reference tone'));

    await act(async () => pressByRole('radio', 'E4'));
    await act(async () => pressByRole('button', 'Decrease octave'));

    expect(screen.getByText('Reference tone · 164.8 Hz')).toBeOnTheScreen();
  });

  test.each([
    [308, 'C♯4'],
    [307, 'C4'],
  ])('starts the tone keys in a width of %i with %s', async (width, expectedName) => {
    await openTools();
    await act(async () => pressByRole('button', 'Play reference tone'));
    const keyboard = screen.getByLabelText('Note of the tone');

    fireEvent(keyboard, 'layout', { nativeEvent: { layout: { width } } });

    expect(within(keyboard).getAllByRole('radio')[0]).toHaveAccessibleName(expectedName);
  });

  test('stops the reference tone on another tab', async () => {
    const { audio } = await openTools();
    pressByRole('button', 'Play reference tone');
    await waitFor(() => expect(audio.getPlayingPlayers()).toHaveLength(1));

    await act(async () => pressByRole('tab', 'Library'));

    expect(audio.getPlayers()).toEqual([]);
  });
});

describe('metronome', () => {
  test('takes its tempo from taps', async () => {
    await openTools();
    await act(async () => pressByRole('radio', 'Metronome'));
    const startMs = Date.now();
    const getTime = jest.spyOn(Date, 'now');

    for (const offsetMs of [0, 600, 1200]) {
      getTime.mockReturnValue(startMs + offsetMs);
      pressByRole('button', 'Tap tempo');
    }
    getTime.mockRestore();

    expect(await screen.findByText('100')).toBeOnTheScreen();
  });

  test('is stopped from another tab by the floating control', async () => {
    const { audio } = await startMetronome();
    await act(async () => pressByRole('tab', 'Library'));

    pressByRole('button', 'Stop metronome');

    expect(audio.getPlayers()).toEqual([]);
    expect(screen.queryByRole('button', { name: 'Stop metronome' })).toBeNull();
  });

  test('is stopped from Settings by the floating control', async () => {
    const { audio } = await startMetronome();
    await act(async () => pressByRole('button', 'Settings'));

    pressByRole('button', 'Stop metronome');

    expect(audio.getPlayers()).toEqual([]);
  });

  test('keeps running when the floating control opens it', async () => {
    const { audio } = await startMetronome();
    await act(async () => pressByRole('tab', 'Library'));

    await act(async () => pressByRole('button', 'Open metronome, 120 BPM'));

    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
    expect(audio.getPlayingPlayers()).toHaveLength(1);
  });

  test('says so when the click cannot start', async () => {
    const { audio } = await openTools();
    audio.loadStatus = { errorMessage: 'Source error' };
    pressByRole('radio', 'Metronome');

    pressByRole('button', 'Start');

    expect(await screen.findByText(/The sound could not start/)).toBeOnTheScreen();
  });
});
