// Import this module before Notifee. It replaces only the native side, so Notifee's own validators run.
import { NativeModules } from 'react-native';

export const notifeeNativeModule = {
  ANDROID_API_LEVEL: 35,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  cancelAllNotifications: jest.fn(),
  cancelAllNotificationsWithIds: jest.fn(),
  cancelDisplayedNotificationsWithIds: jest.fn(),
  cancelTriggerNotification: jest.fn(),
  createChannel: jest.fn().mockResolvedValue(undefined),
  createTriggerNotification: jest.fn().mockResolvedValue(undefined),
  displayNotification: jest.fn().mockResolvedValue(undefined),
  getNotificationSettings: jest.fn().mockResolvedValue({ authorizationStatus: 0 }),
  requestPermission: jest.fn().mockResolvedValue({ authorizationStatus: 0 }),
  setNotificationCategories: jest.fn(),
  stopForegroundService: jest.fn(),
};

NativeModules.NotifeeApiModule = notifeeNativeModule;
