export async function seedDemoEvents() {}
