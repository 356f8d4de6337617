export function createClipboard({onCopyText}) {
  const copiedTexts = [];
  return {
    async copyText(text) {
      copiedTexts.push(text);
      await onCopyText?.({text});
    },

    // Test records.
    copiedTexts,
  };
}
