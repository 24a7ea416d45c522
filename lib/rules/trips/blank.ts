import type { TripFields } from '@/lib/rules/trips/schema';

/** A trip with nothing filled in. */
export const BLANK_FIELDS: TripFields = {
  title: '',
  startDate: '',
  endDate: '',
  description: '',
  notes: '',
  rating: 0,
  companions: [],
  budget: null,
  spent: null,
  currency: null,
  place: null,
  photos: [],
  idea: false,
  rough: false,
};
