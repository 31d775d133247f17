interface NotificationState {
  /** The account's setting, which another phone may have switched on. */
  notifyEnabled: boolean;
  /** This phone's permission. */
  permission: 'granted' | 'denied' | 'undetermined';
}

export function isReceivingNotifications({
  notifyEnabled,
  permission,
}: NotificationState): boolean {
  return notifyEnabled && permission === 'granted';
}

interface PromptState extends NotificationState {
  hasBeenAsked: boolean;
}

/** After a denial, accepting the prompt could not switch anything on. */
export function canOfferNotifications(state: PromptState): boolean {
  return !state.hasBeenAsked && state.permission !== 'denied' && !isReceivingNotifications(state);
}
