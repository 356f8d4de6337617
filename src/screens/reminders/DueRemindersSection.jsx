export default function DueRemindersSection() {
  return null;
}
