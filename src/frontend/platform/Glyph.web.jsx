const KEEP_SIZE = { flexShrink: 0 }

// Plain SVG elements: a screen draws dozens of icons, and react-native-svg's wrappers are slow to mount.
export function Glyph ({ path, size, color }) {
  return <svg width={size} height={size} viewBox='0 0 24 24' aria-hidden style={KEEP_SIZE}><path d={path} fill={color} /></svg>
}
