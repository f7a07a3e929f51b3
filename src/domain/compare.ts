/** Code-unit order, for dates, times and ids. `localeCompare` crosses into native code on Hermes. */
export function compareStrings(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
