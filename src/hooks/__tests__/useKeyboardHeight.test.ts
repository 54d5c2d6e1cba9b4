import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { useKeyboardHeight } from '../useKeyboardHeight';

function emitKeyboardEvent(eventName: string) {
  act(() =>
    DeviceEventEmitter.emit(eventName, { endCoordinates: { height: 300 } }),
  );
}

it('returns the height of the open keyboard', () => {
  const { result } = renderHook(useKeyboardHeight);

  emitKeyboardEvent('keyboardDidShow');

  expect(result.current).toBe(300);
});

it('returns 0 once the keyboard has closed', () => {
  const { result } = renderHook(useKeyboardHeight);
  emitKeyboardEvent('keyboardDidShow');

  emitKeyboardEvent('keyboardDidHide');

  expect(result.current).toBe(0);
});
