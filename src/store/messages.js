export function selectUnreadCount() {
  return 0;
}

export function selectTotalUnreadCount() {
  return 0;
}
