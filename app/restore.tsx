export { RestoreScreen as default } from '@/components/screens/restore/RestoreScreen';
