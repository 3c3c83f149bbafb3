jest.mock('expo-video', () => ({}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-image-manipulator', () => ({}));
