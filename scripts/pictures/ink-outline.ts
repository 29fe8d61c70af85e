import { THEME } from '@/constants/theme';

/** Blurring the alpha channel and steepening it dilates a shape with round corners. */
const OUTLINE_FILTER = `
  <filter id="ink-outline" filterUnits="userSpaceOnUse" x="0" y="0" width="100" height="100">
    <feGaussianBlur in="SourceAlpha" stdDeviation="1.7"/>
    <feComponentTransfer result="dilated"><feFuncA type="linear" slope="24" intercept="-1"/></feComponentTransfer>
    <feFlood flood-color="${THEME.color.ink}"/>
    <feComposite in2="dilated" operator="in" result="outline"/>
    <feComposite in="SourceGraphic" in2="outline"/>
  </filter>`;

/** Gives a picture the outline that everything in a story scene has. */
export function addInkOutline(svg: string): string {
  const insetSvg = svg.replace('<svg ', '<svg x="3" y="3" width="94" height="94" ');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${OUTLINE_FILTER}<g filter="url(#ink-outline)">${insetSvg}</g></svg>`;
}
