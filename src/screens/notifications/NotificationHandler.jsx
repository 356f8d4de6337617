export default function NotificationHandler() {
  return null;
}
