export { AchievementsScreen as default } from '@/features/achievements/components/AchievementsScreen';
