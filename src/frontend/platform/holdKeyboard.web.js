/** A `ref` for a panel that covers the page. Its first control gets the keyboard's focus, and Tab goes round inside it. */
export function holdKeyboard (panel) {
  const controls = () => [...panel.querySelectorAll('[data-tappable]')]

  function goRound (event) {
    if (event.key !== 'Tab') return
    const inOrder = event.shiftKey ? controls().reverse() : controls()
    if (event.target !== inOrder.at(-1)) return
    event.preventDefault()
    inOrder[0].focus()
  }

  // After the panel is drawn, so as not to hold up that frame. By then it may have been closed.
  requestAnimationFrame(() => setTimeout(() => controls()[0]?.focus({ preventScroll: true })))
  panel.addEventListener('keydown', goRound)
  return () => panel.removeEventListener('keydown', goRound)
}
