export function ComplexScreen() {
  return null;
}
