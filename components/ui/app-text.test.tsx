import { render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { AppText, getFontStyle } from '@/components/ui/app-text';

function renderText(fontScale: number, props = {}) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
  render(
    <AppText size={20} maxFontSizeMultiplier={1.2} {...props}>
      ball
    </AppText>,
  );
  const { allowFontScaling, style } = screen.getByText('ball').props;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return { allowFontScaling, fontSize, lineHeight };
}

test('sets Latin text in Fredoka', () => {
  expect(getFontStyle('bold', 'Hi, Mia!', 'Mia')).toEqual({ fontFamily: 'Fredoka_700Bold' });
});

test('sets fixed Korean text in Jua', () => {
  expect(getFontStyle('bold', '안녕, Mia!', 'Mia')).toEqual({ fontFamily: 'Jua_400Regular' });
});

test('sets typed Hangul in the system font', () => {
  expect(getFontStyle('bold', 'Hi, 뷁!', '뷁')).toEqual({ fontWeight: '700' });
});

test('leaves a font scale within maxFontSizeMultiplier to the system', () => {
  expect(renderText(1.1)).toEqual({ allowFontScaling: true, fontSize: 20, lineHeight: 25 });
});

test('limits the line height as well as the font size to maxFontSizeMultiplier', () => {
  expect(renderText(2)).toEqual({ allowFontScaling: false, fontSize: 24, lineHeight: 30 });
});

test('limits a line height that the style sets', () => {
  expect(renderText(2, { style: { lineHeight: 40 } }).lineHeight).toBe(48);
});

test('does not scale text that sets allowFontScaling to false', () => {
  expect(renderText(2, { allowFontScaling: false }).fontSize).toBe(20);
});
