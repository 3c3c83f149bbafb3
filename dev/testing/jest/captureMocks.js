jest.mock('expo-audio', () => require('./capture/audio'));
jest.mock('expo-camera', () => require('./capture/camera'));
jest.mock('expo-image-manipulator', () => require('./capture/imageManipulator'));
jest.mock('expo-video', () => require('./capture/video'));

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(async () => null),
  launchCameraAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(async () => ({
    coords: { latitude: 39.7392, longitude: -104.9903 },
  })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  reverseGeocodeAsync: jest.fn(async () => []),
}));
jest.mock('react-native-compressor', () => ({
  Video: {
    compress: jest.fn(async () =>
      require('../media/captureFiles').writeCacheFile('mp4', 'compressed'),
    ),
  },
}));
