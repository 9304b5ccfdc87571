import { act, render } from '@testing-library/react-native';
import { requireNativeModule } from 'expo';
import { AppState, DeviceEventEmitter, DevSettings, Platform } from 'react-native';

import { keyEvents } from '../keyEvents';

// Only the native module is replaced, so the library's own key mapping runs.
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const nativeModule = new expo.EventEmitter();
  nativeModule.calls = [];
  nativeModule.startListening = () => nativeModule.calls.push('start');
  nativeModule.stopListening = () => nativeModule.calls.push('stop');
  return { ...expo, requireNativeModule: () => nativeModule };
});

jest.mock('react-native/Libraries/Utilities/DevSettings', () => ({
  default: { reload: jest.fn() },
}));

const nativeModule = requireNativeModule('ExpoKeyEvent');
const KEY_CODES = Platform.select({
  ios: { PageDown: '78', KeyR: '21' },
  android: { PageDown: '93', KeyR: '46' },
});

function renderListener() {
  const onKey = jest.fn();
  const view = render(<keyEvents.KeyListener onKey={onKey} />);
  nativeModule.calls.length = 0;
  return { ...view, onKey };
}

test('reports the name of a native key code', () => {
  const { onKey } = renderListener();
  nativeModule.emit('onKeyPress', { key: KEY_CODES.PageDown, repeat: false });
  expect(onKey).toHaveBeenCalledWith({ key: 'PageDown', isRepeat: false });
});

test('marks the repeats of a held key', () => {
  const { onKey } = renderListener();
  nativeModule.emit('onKeyPress', { key: KEY_CODES.PageDown, repeat: true });
  expect(onKey).toHaveBeenCalledWith({ key: 'PageDown', isRepeat: true });
});

test('does not reload a development build on R', () => {
  renderListener();
  nativeModule.emit('onKeyPress', { key: KEY_CODES.KeyR });
  expect(DevSettings.reload).not.toHaveBeenCalled();
});

test('stops and then starts when the app returns to the foreground', () => {
  renderListener();
  const [, handleChange] = AppState.addEventListener.mock.calls.at(-1);
  handleChange('active');
  expect(nativeModule.calls).toEqual(['stop', 'start']);
});

test('stops and then starts after text input', () => {
  renderListener();
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(nativeModule.calls).toEqual(['stop', 'start']);
});

test('stops when it unmounts', () => {
  renderListener().unmount();
  expect(nativeModule.calls).toEqual(['stop']);
});
