export async function startPushServer() {}
