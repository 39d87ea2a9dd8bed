import { act, render, renderHook } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { AppState } from 'react-native';

import { nativeCamera } from './nativeCamera';

jest.mock('expo-camera', () => {
  const { createPermissionHook } = jest.requireActual('expo');
  const getCameraPermissionsAsync = jest.fn();
  return {
    Camera: { getCameraPermissionsAsync },
    CameraView: jest.fn(() => null),
    useCameraPermissions: createPermissionHook({ getMethod: getCameraPermissionsAsync }),
  };
});

const { CodeScanner, useCameraPermission } = nativeCamera;

test('the permission is loading until the system answers', async () => {
  Camera.getCameraPermissionsAsync.mockReturnValue(new Promise(() => {}));
  const { result } = await renderHook(useCameraPermission);
  expect(result.current.status).toBe('loading');
});

test('the permission is read again on return from the system settings', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ status: 'denied' });
  const { result } = await renderHook(useCameraPermission);
  expect(result.current.status).toBe('denied');

  Camera.getCameraPermissionsAsync.mockResolvedValue({ status: 'granted' });
  await act(() => AppState.addEventListener.mock.lastCall[1]('active'));
  expect(result.current.status).toBe('granted');
});

test("the scanner reports a code's text", async () => {
  const onScan = jest.fn();
  await render(<CodeScanner onScan={onScan} />);
  CameraView.mock.lastCall[0].onBarcodeScanned({ type: 'qr', data: '{"name":"Zürich"}' });
  expect(onScan).toHaveBeenCalledWith('{"name":"Zürich"}');
});

test('the scanner enables the torch', async () => {
  await render(<CodeScanner isTorchOn />);
  expect(CameraView.mock.lastCall[0].enableTorch).toBe(true);
});
