/** Every limit on stored data. docs/storage.md lists them for users. */
export const LIMITS = {
  tripCount: 500,
  legCount: 100,
  optionCount: 4,
  bookingCount: 300,
  packingItemCount: 1000,
  taskCount: 500,
  medicationCount: 50,
  contactCount: 30,
  chatMessageCount: 200,
  tripDayCount: 730,
  shortTextLength: 120,
  longTextLength: 2000,
  /** At most 1.8 MB as UTF-8. Android cannot read back a value over about 2 MB. */
  recordLength: 600_000,
} as const;
