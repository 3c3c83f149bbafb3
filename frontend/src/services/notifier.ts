import { scheduleNotificationAsync } from 'expo-notifications';

export interface Notifier {
  showNotification(content: { title: string; body: string }): Promise<void>;
}

export const deviceNotifier: Notifier = {
  async showNotification(content) {
    await scheduleNotificationAsync({ content, trigger: null });
  },
};
