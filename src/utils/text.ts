const MAX_EXCERPT_LENGTH = 120;

/** "1 stop", "2 stops". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "a", "a and b", "a, b and c". */
export function joinWithAnd(parts: string[]): string {
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}

/** The start of `text` on one line. Cuts between code points, so that no emoji is split in half. */
export function getExcerpt(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, ' ').trim());
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  return characters.length > MAX_EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}

/** The first letters of the first and last words. */
export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map(word => Array.from(word ?? '')[0])
    .join('')
    .toUpperCase();
}
