export async function seedDemoNotifications() {}
