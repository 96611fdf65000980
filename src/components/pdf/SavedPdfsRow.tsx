export function SavedPdfsRow() {
  return null;
}
