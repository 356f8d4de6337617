export async function startMediaServer() {}
