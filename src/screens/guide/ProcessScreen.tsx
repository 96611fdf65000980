export function ProcessScreen() {
  return null;
}
