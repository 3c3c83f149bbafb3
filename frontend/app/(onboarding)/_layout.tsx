export { AppStack as default } from '@/components/app/AppStack';

export const unstable_settings = { anchor: 'welcome' };
