/** A browser scrolls the whole app to reveal an autofocused input whose sheet is still rising. */
export function preventScrollOnInputFocus(): void {
  HTMLInputElement.prototype.focus = function focusWithoutScroll(options): void {
    HTMLElement.prototype.focus.call(this, { preventScroll: true, ...options });
  };
}
