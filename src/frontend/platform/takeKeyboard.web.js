/** A `ref` that gives its control the keyboard's focus, after it is drawn so as not to hold up that frame. */
export function takeKeyboard (control) {
  if (control) requestAnimationFrame(() => setTimeout(() => control.focus({ preventScroll: true })))
}
