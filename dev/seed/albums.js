export async function seedDemoAlbums() {}
