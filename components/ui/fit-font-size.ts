import { clamp, sumBy } from 'remeda';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Approximate widths in Fredoka Bold, in em. The first matching pattern applies. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/^[ijlI !,.'’]$/, 0.3],
  [/^[MWmw]$/, 0.98],
  [/^[a-zß-ÿ]$/, 0.58],
  [/^[ -ɏ]$/, 0.74],
  [/^[가-힣]$/, 1],
];
const EMOJI_WIDTH_EM = 1.3;

function estimateWidthEm(text: string): number {
  return sumBy(
    [...splitGraphemes(text)],
    (character) =>
      CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? EMOJI_WIDTH_EM,
  );
}

/** `width` and the font sizes are in dp. */
type Limits = { width: number; minSize: number; maxSize: number };

/** The width of the longer line, with the line break at the best space. */
function estimateTwoLineWidthEm(text: string): number {
  const words = text.split(' ');
  const widths = words.map((_, index) =>
    Math.max(
      estimateWidthEm(words.slice(0, index).join(' ')),
      estimateWidthEm(words.slice(index).join(' ')),
    ),
  );
  return Math.min(...widths);
}

/**
 * The largest font size at which `text` fits on two lines without a break inside a word.
 * `adjustsFontSizeToFit` cannot do this: it breaks a long word before it shrinks it.
 */
export function fitFontSize(text: string, { width, minSize, maxSize }: Limits): number {
  return Math.floor(clamp(width / estimateTwoLineWidthEm(text), { min: minSize, max: maxSize }));
}
