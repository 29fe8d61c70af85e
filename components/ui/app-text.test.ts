import { getFontStyle } from '@/components/ui/app-text';

test('sets Latin text in Fredoka', () => {
  expect(getFontStyle('bold', 'Hi, Mia!', 'Mia')).toEqual({ fontFamily: 'Fredoka_700Bold' });
});

test('sets fixed Korean text in Jua', () => {
  expect(getFontStyle('bold', '안녕, Mia!', 'Mia')).toEqual({ fontFamily: 'Jua_400Regular' });
});

test('sets typed Hangul in the system font', () => {
  expect(getFontStyle('bold', 'Hi, 뷁!', '뷁')).toEqual({ fontWeight: '700' });
});
