export { DeletedScreen as default } from '@/components/screens/deleted/DeletedScreen';
