jest.mock('expo-notifications', () => ({ scheduleNotificationAsync: jest.fn() }));
