import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CornerBadge } from '@/components/ui/corner-badge';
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
  /** The height of a tab, and its width in one row, in dp. */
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
  // A child only taps, so the tabs wrap into two rows where one row would have to scroll.
  const isOneRow = useWindowDimensions().width > TABS.length * (tabSize + THEME.space.sm);

  return (
    <View role="tablist" style={styles.tabs}>
      {TABS.map(({ category, pictureName }) => (
        <RaisedPressable
          key={category}
          role="tab"
          accessibilityLabel={t(`stickerBook.category.${category}`)}
          isSelected={category === selectedCategory}
          onPress={() => onSelect(category)}
          tone={category === selectedCategory ? 'selected' : 'white'}
          radius={tabSize * 0.3}
          style={{ width: isOneRow ? tabSize : '30%', height: tabSize }}
          testID={`category-tab-${category}`}
        >
          <Picture name={pictureName} size={tabSize * 0.72} />
          {category === selectedCategory && <CornerBadge />}
        </RaisedPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: THEME.space.sm,
  },
});
