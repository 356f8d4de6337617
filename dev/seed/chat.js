export async function seedDemoChat() {}
