/** Returns a model's `colors` with each `{ light, dark }` pair reduced to `colorScheme`. */
export function selectColors(colors, colorScheme) {
  return Object.fromEntries(
    Object.entries(colors).map(([name, pair]) => [name, pair[colorScheme]]),
  );
}
