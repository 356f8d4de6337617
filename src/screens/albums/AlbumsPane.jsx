export default function AlbumsPane() {
  return null;
}
