// A browser has no keychain. Its local storage is private to the app's origin and shared by its tabs.
export const readSecret = async name => JSON.parse(localStorage.getItem(name))

export async function writeSecret (name, value) {
  if (value === null) localStorage.removeItem(name)
  else localStorage.setItem(name, JSON.stringify(value))
}

export function watchSecret (name, onChange) {
  const listener = ({ key, newValue }) => {
    if (key === name || key === null) onChange(JSON.parse(newValue))
  }
  addEventListener('storage', listener)
  return () => removeEventListener('storage', listener)
}
