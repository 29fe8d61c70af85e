import { icons as circleFlags } from '@iconify-json/circle-flags';
import { icons as fluentEmoji } from '@iconify-json/fluent-emoji';
import { icons as notoEmoji } from '@iconify-json/noto';

/** The part of the Iconify JSON format that these three sets use. */
type IconSet = {
  prefix: string;
  width?: number;
  height?: number;
  icons: Record<string, { body: string; width?: number; height?: number }>;
  aliases?: Record<string, { parent: string }>;
};

const NOTO_PREFIX = 'noto:';

function getIconSvg(iconSet: IconSet, name: string): string {
  const icon = iconSet.icons[iconSet.aliases?.[name]?.parent ?? name];
  if (!icon) throw new Error(`Icon set "${iconSet.prefix}" has no icon named "${name}".`);

  const viewBox = `0 0 ${icon.width ?? iconSet.width} ${icon.height ?? iconSet.height}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${icon.body}</svg>`;
}

export function getEmojiSvg(name: string): string {
  return name.startsWith(NOTO_PREFIX)
    ? getIconSvg(notoEmoji, name.slice(NOTO_PREFIX.length))
    : getIconSvg(fluentEmoji, name);
}

export function getFlagSvg(countryCode: string): string {
  return getIconSvg(circleFlags, countryCode);
}
