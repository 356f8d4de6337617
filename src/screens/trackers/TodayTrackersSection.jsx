export default function TodayTrackersSection() {
  return null;
}
