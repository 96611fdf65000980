/** The amounts of a supply row, in display order. */
export const AMOUNT_FIELDS = [
  'salePriceKrw',
  'depositKrw',
  'monthlyRentKrw',
] as const;
