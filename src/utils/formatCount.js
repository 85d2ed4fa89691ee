/** Groups thousands with commas, as English and Korean both do: 1240 gives "1,240". */
export function formatCount(count) {
  // toLocaleString would construct an Intl.NumberFormat on each call.
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}
