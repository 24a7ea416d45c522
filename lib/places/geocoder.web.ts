export { localGeocoder as geocoder } from '@/lib/places/localGeocoder';
