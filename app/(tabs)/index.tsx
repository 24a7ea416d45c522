export { TripsScreen as default } from '@/components/screens/trips/TripsScreen';
