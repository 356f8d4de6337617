export async function seedDemoTrackers() {}
