export { RestoreScreen as default } from '@/features/backup/components/RestoreScreen';
