/** Share of the screen that the lowered sheet takes, by what it shows. */
const SHEET_HEIGHT_RATIOS = {
  list: 0.52,
  emptyList: 0.62,
  stop: 0.72,
  sharedCar: 0.56,
  outlet: 0.56,
  bikeStation: 0.44,
  rack: 0.4,
  box: 0.4,
};
const LARGE_TEXT_RATIO = 0.72;

export function getSheetHeightRatio(
  content: keyof typeof SHEET_HEIGHT_RATIOS,
  isLargeText: boolean,
): number {
  return isLargeText ? LARGE_TEXT_RATIO : SHEET_HEIGHT_RATIOS[content];
}
