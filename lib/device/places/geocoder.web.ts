export { localGeocoder as geocoder } from '@/lib/device/places/localGeocoder';
