export function getInitial(name) {
  // Spreading keeps a surrogate pair whole.
  return ([...name.trim()][0] ?? '').toUpperCase();
}
