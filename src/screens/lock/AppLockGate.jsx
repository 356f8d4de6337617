export default function AppLockGate({children}) {
  return children;
}
