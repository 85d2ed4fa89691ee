/** Returns `{ value }` for valid JSON `text`, and `{ error }` otherwise. */
export function parseJson(text) {
  try {
    return { value: JSON.parse(text) };
  } catch (error) {
    return { error };
  }
}
