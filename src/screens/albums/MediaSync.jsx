export default function MediaSync() {
  return null;
}
