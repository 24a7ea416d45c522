import { useLocalSearchParams } from 'expo-router';
import { CountriesScreen } from '@/components/screens/countries/CountriesScreen';
import { CountryTrips } from '@/components/screens/countries/CountryTrips';

export default function Countries() {
  const { country, period } = useLocalSearchParams<{ country?: string; period?: string }>();
  return country ? <CountryTrips country={country} period={period} /> : <CountriesScreen />;
}
