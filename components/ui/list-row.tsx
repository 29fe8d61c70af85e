import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { RaisedPressable } from '@/components/ui/raised-pressable';
import { THEME, type Tone } from '@/constants/theme';

type Props = {
  title: string;
  subtitle?: string;
  /** A Picture, Flag or Icon. */
  leading?: ReactNode;
  /** Defaults to a chevron in a pressable row, which must not contain another control. */
  trailing?: ReactNode;
  onPress?(): void;
  isDisabled?: boolean;
  tone?: Tone;
  titleColor?: string;
  /** The part of `title` or `subtitle` that a user typed. */
  typedText?: string;
  testID?: string;
};

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  isDisabled,
  tone,
  titleColor,
  typedText,
  testID,
}: Props): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="label" color={titleColor} typedText={typedText}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" typedText={typedText}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={20} />)}
    </>
  );

  if (!onPress) {
    return (
      <Card tone={tone} style={styles.row} testID={testID}>
        {content}
      </Card>
    );
  }
  return (
    <RaisedPressable
      accessibilityLabel={subtitle ? `${title}, ${subtitle}` : title}
      onPress={onPress}
      isDisabled={isDisabled}
      tone={tone}
      borderWidth={THEME.border.thin}
      edgeHeight={4}
      contentStyle={styles.row}
      testID={testID}
    >
      {content}
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: THEME.space.md,
    paddingHorizontal: THEME.space.md,
    paddingVertical: THEME.space.sm,
  },
  text: { flex: 1 },
});
