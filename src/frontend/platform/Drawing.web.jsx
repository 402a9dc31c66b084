const KEEP_SIZE = { flexShrink: 0 }

// Plain SVG elements: a screen draws dozens of icons or avatars, and react-native-svg's wrappers are slow to mount.
export function Drawing ({ size, canvas, paths }) {
  return (
    <svg width={size} height={size} viewBox={`0 0 ${canvas} ${canvas}`} aria-hidden style={KEEP_SIZE}>
      {paths.map((path, index) => <path key={index} {...path} />)}
    </svg>
  )
}
