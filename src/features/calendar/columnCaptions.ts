import type { MoneyFormatter } from '../../hooks/useMoneyFormatter';
import { formatCount } from '../../utils/text';
import type { WorkTotals } from './selectors';

const MAX_FONT_SIZE = 12;
const MIN_FONT_SIZE = 10.5;
const CAPTION_GAP = 2;

/** Widths in the bold font, as fractions of the font size. */
const CHARACTER_WIDTH = 0.62;
const SEPARATOR_WIDTH = 0.3;

interface ColumnCaptions {
  captions: string[];
  /** One size for every column, which adjustsFontSizeToFit would not give. */
  fontSize: number;
}

function estimateWidth(caption: string): number {
  return [...caption].reduce(
    (width, character) => width + (/[.,\s]/.test(character) ? SEPARATOR_WIDTH : CHARACTER_WIDTH),
    0,
  );
}

function buildCaptions(
  days: WorkTotals[],
  columnWidth: number,
  formatValue: MoneyFormatter,
): ColumnCaptions {
  const captions = days.map(({ count, valuePence }) =>
    valuePence === null ? formatCount(count, 'job') : formatValue(valuePence),
  );
  const fittedSize = (columnWidth - CAPTION_GAP) / Math.max(...captions.map(estimateWidth));
  return { captions, fontSize: Math.min(fittedSize, MAX_FONT_SIZE) };
}

/** "£118.50" or "3 jobs" for each day. Omits the pence when they need less than MIN_FONT_SIZE. */
export function fitColumnCaptions(
  days: WorkTotals[],
  columnWidth: number,
  formatMoney: MoneyFormatter,
): ColumnCaptions {
  const exactCaptions = buildCaptions(days, columnWidth, formatMoney);
  return exactCaptions.fontSize >= MIN_FONT_SIZE
    ? exactCaptions
    : buildCaptions(days, columnWidth, pence => formatMoney(pence - (pence % 100)));
}
