export function useQuickLog() {
  return () => {};
}
