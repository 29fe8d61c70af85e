import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Picture, type PictureName } from '@/components/ui/picture';
import { RaisedPressable } from '@/components/ui/raised-pressable';
import { THEME } from '@/constants/theme';
import type { Category, Language } from '@/content/enums';
import { useChildTranslation } from '@/hooks/use-translation';

const TABS: { category: Category; pictureName: PictureName }[] = [
  { category: 'object', pictureName: 'word/teddy' },
  { category: 'color', pictureName: 'mode/colors' },
  { category: 'clothes', pictureName: 'mode/clothes' },
  { category: 'body', pictureName: 'mode/body' },
  { category: 'furniture', pictureName: 'mode/furniture' },
  { category: 'number', pictureName: 'mode/numbers' },
];

type Props = {
  language: Language;
  selectedCategory: Category;
  /** Width and height of a tab, in dp. */
  tabSize: number;
  onSelect(category: Category): void;
};

export function CategoryTabs({
  language,
  selectedCategory,
  tabSize,
  onSelect,
}: Props): ReactElement {
  const t = useChildTranslation(language);

  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.tabs}
    >
      {TABS.map(({ category, pictureName }) => (
        <RaisedPressable
          key={category}
          role="tab"
          accessibilityLabel={t(`stickerBook.category.${category}`)}
          isSelected={category === selectedCategory}
          onPress={() => onSelect(category)}
          tone={category === selectedCategory ? 'primary' : 'white'}
          radius={tabSize * 0.3}
          style={{ width: tabSize, height: tabSize }}
          testID={`category-tab-${category}`}
        >
          <View style={[styles.pictureBacking, { borderRadius: tabSize * 0.2 }]}>
            <Picture name={pictureName} size={tabSize * 0.6} />
          </View>
        </RaisedPressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Keeps a yellow picture visible on the selected tab.
  pictureBacking: { padding: 2, backgroundColor: THEME.color.white },
  scrollView: { flexGrow: 0, flexShrink: 0 },
  tabs: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: THEME.space.xs,
    paddingHorizontal: THEME.space.sm,
  },
});
