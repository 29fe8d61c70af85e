import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { CornerBadge } from '@/components/ui/corner-badge';
import { Flag } from '@/components/ui/flag';
import { Grid } from '@/components/ui/grid';
import { RaisedPressable } from '@/components/ui/raised-pressable';
import { LANGUAGE_NAMES } from '@/constants/language-names';
import { THEME } from '@/constants/theme';
import { LANGUAGES, type Language } from '@/content/enums';

/** "Nederlands" fits beside its flag in two columns down to this width at a font scale of 1. */
const MIN_TWO_COLUMN_WIDTH_DP = 310;
const MIN_REGULAR_WIDTH_DP = 380;

type Props = {
  /** In the order of selection. */
  value: readonly Language[];
  /** May receive an empty list; the caller decides whether that is valid. */
  onChange(languages: Language[]): void;
  /** Defaults to all languages. */
  options?: readonly Language[];
  /** An option's test ID is `<testID>-<language>`. */
  testID?: string;
};

export function LanguagePicker({
  value,
  onChange,
  options = LANGUAGES,
  testID = 'language',
}: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  const isCompact = scaledWidth < MIN_REGULAR_WIDTH_DP;

  return (
    <Grid
      items={options}
      columnCount={scaledWidth < MIN_TWO_COLUMN_WIDTH_DP ? 1 : 2}
      renderItem={(language) => {
        const isSelected = value.includes(language);
        return (
          <RaisedPressable
            role="checkbox"
            accessibilityLabel={LANGUAGE_NAMES[language]}
            isSelected={isSelected}
            onPress={() =>
              onChange(
                isSelected ? value.filter((other) => other !== language) : [...value, language],
              )
            }
            tone={isSelected ? 'selected' : 'white'}
            borderWidth={THEME.border.thin}
            style={{ minHeight: isCompact ? 60 : 76 }}
            contentStyle={styles.content}
            testID={`${testID}-${language}`}
          >
            <Flag language={language} size={isCompact ? 28 : 40} />
            <AppText variant="label" size={isCompact ? 16 : 18}>
              {LANGUAGE_NAMES[language]}
            </AppText>
            {isSelected && <CornerBadge />}
          </RaisedPressable>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    justifyContent: 'flex-start',
    gap: THEME.space.sm,
    paddingLeft: 10,
  },
});
