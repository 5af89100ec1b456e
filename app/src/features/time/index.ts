export { ClockInReminder } from './components/ClockInReminder';
