export { default as CalendarScreen } from './screens/CalendarScreen';
