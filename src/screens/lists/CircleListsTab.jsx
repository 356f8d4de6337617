export default function CircleListsTab() {
  return null;
}
