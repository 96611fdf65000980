export function PushHost() {
  return null;
}
