function buildSvg(background: string, shapes: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1600" viewBox="0 0 100 100"><rect width="100" height="100" fill="${background}"/>${shapes}</svg>`;
}

/** SVG drawings by storage key. */
export const SAMPLE_PHOTOS: Record<string, string> = {
  'samples/boiler.jpg': buildSvg(
    '#D9D2C5',
    `<path d="M38 66v34M50 66v34M62 66v34" stroke="#B9733D" stroke-width="4"/>
     <rect x="27" y="10" width="46" height="56" rx="3" fill="#FAFAF8"/>
     <rect x="27" y="54" width="46" height="14" fill="#C8CDD6"/>
     <rect x="43" y="58" width="14" height="6" rx="1" fill="#2F4358"/>`,
  ),
  'samples/gauge.jpg': buildSvg(
    '#6F7985',
    `<path d="M0 72h100M50 58v14" stroke="#B9733D" stroke-width="9"/>
     <circle cx="50" cy="38" r="23" fill="#FAFAF8" stroke="#2E3641" stroke-width="4"/>
     <path d="M36 30a16 16 0 0 1 14-8" fill="none" stroke="#2E9E58" stroke-width="4"/>
     <path d="M50 38 43 25" stroke="#CC3333" stroke-width="2.5"/>`,
  ),
  'samples/radiator.jpg': buildSvg(
    '#B7C3C1',
    `<rect y="82" width="100" height="18" fill="#8A6A4A"/>
     <path d="M20 70v12M80 70v12" stroke="#B9733D" stroke-width="3"/>
     <rect x="14" y="28" width="72" height="42" rx="3" fill="#FAFAF8"/>
     <path d="M24 33v32m9-32v32m9-32v32m9-32v32m9-32v32m9-32v32m8-32v32" stroke="#D5D8DC" stroke-width="2.5"/>`,
  ),
};

export function toSvgDataUri(svg: string): string {
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

export const SAMPLE_PHOTO_URIS = Object.values(SAMPLE_PHOTOS).map(toSvgDataUri);
