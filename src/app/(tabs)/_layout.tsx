export { TabNavigator as default } from '@/features/navigation/components/TabNavigator';
