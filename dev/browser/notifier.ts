import { toast } from 'sonner-native';

import type { Notifier } from '@/services/notifier';

export const browserNotifier: Notifier = {
  async showNotification({ title, body }) {
    toast(title, { description: body });
  },
};
