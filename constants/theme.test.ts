import { THEME } from '@/constants/theme';

const { color, tone } = THEME;

/** WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

function getLowestContrast(textColor: string, backgrounds: string[]) {
  const darkestLuminance = Math.min(...backgrounds.map(getLuminance));
  return (darkestLuminance + 0.05) / (getLuminance(textColor) + 0.05);
}

test('ink has a contrast of 4.5 on every tone', () => {
  const faces = Object.values(tone).map(({ face }) => face);
  expect(getLowestContrast(color.ink, faces)).toBeGreaterThanOrEqual(4.5);
});

test.each(['mutedText', 'link', 'danger'] as const)(
  '%s has a contrast of 4.5 on paper and every pastel tone',
  (name) => {
    const { primary, success, ...pastelTones } = tone;
    const backgrounds = [color.paper, ...Object.values(pastelTones).map(({ face }) => face)];
    expect(getLowestContrast(color[name], backgrounds)).toBeGreaterThanOrEqual(4.5);
  },
);
