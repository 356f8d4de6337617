export function createDevPushService() {
  return null;
}
