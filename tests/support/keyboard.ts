import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

/** Reports an on-screen keyboard whose top edge is at `screenY`. */
export async function showKeyboard(screenY: number) {
  await act(() => {
    DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY } });
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY } });
  });
}
