export interface Device {
  width: number;
  height: number;
  /** The heights of the status bar and the home indicator. */
  insets: { top: number; bottom: number };
}

export const SMALL_PHONE: Device = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const MEDIUM_PHONE: Device = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const LARGE_PHONE: Device = { width: 430, height: 932, insets: { top: 59, bottom: 34 } };

export const DEVICES = [SMALL_PHONE, MEDIUM_PHONE, LARGE_PHONE];

export function formatDeviceSize({ width, height }: Device): string {
  return `${width}x${height}`;
}
