export { CalendarScreen as default } from '@/components/screens/calendar/CalendarScreen';
