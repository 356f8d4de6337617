export default function CircleAlbumsTab() {
  return null;
}
