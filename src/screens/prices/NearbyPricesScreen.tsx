export function NearbyPricesScreen() {
  return null;
}
