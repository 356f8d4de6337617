export default function TrackersScreen() {
  return null;
}
