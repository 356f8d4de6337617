export default function CircleChatTab() {
  return null;
}
