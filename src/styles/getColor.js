/** Resolves name, a key of theme.colors or theme.tones, to its color. Any other value is already a color. */
export default function getColor(theme, name) {
  return theme.colors[name] ?? theme.tones[name]?.color ?? name;
}
