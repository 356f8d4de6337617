export default function NotificationsButton() {
  return null;
}
