export { TabNavigator as default } from '@/features/startup/components/TabNavigator';
