export const MIN_TIMER_SECONDS = 3;
export const MAX_TIMER_SECONDS = 10;
