jest.mock('expo-notifications', () => {
  const pendingById = new Map();
  return {
    ...jest.requireActual('expo-notifications/build/Notifications.types'),
    ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(async (request) => {
      if (request.trigger?.date) pendingById.set(request.identifier, request);
    }),
    getAllScheduledNotificationsAsync: async () => [...pendingById.values()],
    cancelScheduledNotificationAsync: async (identifier) => void pendingById.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => pendingById.clear(),
    dismissAllNotificationsAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  };
});

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
}));
