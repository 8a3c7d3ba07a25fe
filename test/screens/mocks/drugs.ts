jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: jest.fn(() => [
    { status: 'undetermined', granted: false, canAskAgain: true },
    jest.fn(),
    jest.fn(),
  ]),
}));
