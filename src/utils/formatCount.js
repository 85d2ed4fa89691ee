/** Groups thousands with commas, as English and Korean both do: 1240 gives "1,240". */
export function formatCount(count) {
  return count.toLocaleString('en-US');
}
