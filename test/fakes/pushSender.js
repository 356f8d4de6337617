/** Returns a `PushSender` that records its `messages`. `getResult(message)` decides each result, and can throw. */
export function createFakePushSender(getResult = () => ({status: 'success'})) {
  const messages = [];
  return {
    messages,
    async send(message) {
      const result = getResult(message);
      messages.push(message);
      return result;
    },
  };
}
