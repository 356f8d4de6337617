export default function ReminderScheduler() {
  return null;
}
