export { DeletedScreen as default } from '@/components/settings/DeletedScreen';
