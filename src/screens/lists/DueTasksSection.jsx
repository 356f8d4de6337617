export default function DueTasksSection() {
  return null;
}
