export async function seedDemoLibrary() {}
