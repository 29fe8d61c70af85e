import { useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import { AppText, getFontStyle, MAX_PARENT_FONT_SCALE } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { THEME } from '@/constants/theme';
import { useLifecycle } from '@/hooks/use-lifecycle';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type SelectOption<Value> = {
  value: Value;
  label: string;
  description?: string;
  /** A Picture or Flag of about 32 dp. */
  leading?: ReactNode;
  /** The part of `label` that a user typed. */
  typedText?: string;
};

type Props<Value> = {
  options: SelectOption<Value>[];
  /** Null or undefined shows the placeholder. */
  value: Value | null | undefined;
  onChange(value: Value): void;
  accessibilityLabel: string;
  placeholder?: string;
  hasError?: boolean;
  /** An option's test ID is `<testID>-<value>`. */
  testID?: string;
};

export function Select<Value extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
  placeholder = '',
  hasError = false,
  testID = 'select',
}: Props<Value>): ReactElement {
  const dropdown = useRef<IDropdownRef>(null!);
  // Backgrounding closes the parent gate, and the open list would stay on top of it.
  useLifecycle((state) => {
    if (state === 'background') dropdown.current.close();
  });
  const selectedOption = options.find((option) => option.value === value);
  // Dropdown deep-compares and mutates its items, so they hold no React elements.
  const items = options.map((option, optionIndex) => ({
    id: `${testID}-${option.value}`,
    label: option.label,
    value: option.value,
    optionIndex,
  }));
  const text = selectedOption?.label ?? placeholder;
  const textStyle = [styles.text, getFontStyle('semiBold', text, selectedOption?.typedText)];

  function selectAdjacentOption(indexOffset: 1 | -1): void {
    const option = options[options.findIndex((other) => other.value === value) + indexOffset];
    if (option) onChange(option.value);
  }

  // Dropdown wraps its open list in one accessible element, so VoiceOver cannot reach an option.
  // Screen readers step through the options on the closed control instead.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={accessibilityLabel}
      aria-valuetext={text}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        selectAdjacentOption(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      onAccessibilityTap={() => selectAdjacentOption(1)}
      style={[styles.frame, hasError && styles.invalidFrame]}
    >
      <Dropdown
        ref={dropdown}
        data={items}
        value={selectedOption ? `${testID}-${selectedOption.value}` : null}
        labelField="label"
        valueField="id"
        itemTestIDField="id"
        onChange={(item) => onChange(item.value)}
        onFocus={Keyboard.dismiss}
        placeholder={placeholder}
        accessibilityLabel={`${accessibilityLabel}: ${text}`}
        testID={testID}
        mode="modal"
        autoScroll={false}
        maxHeight={480}
        activeColor={THEME.color.skyTint}
        backgroundColor={THEME.color.translucentInk}
        containerStyle={styles.list}
        selectedTextStyle={textStyle}
        placeholderStyle={[textStyle, styles.placeholder]}
        selectedTextProps={{ numberOfLines: 1, maxFontSizeMultiplier: MAX_PARENT_FONT_SCALE }}
        renderLeftIcon={() => <View style={styles.leading}>{selectedOption?.leading}</View>}
        renderRightIcon={() => (
          <View style={styles.chevron}>
            <Icon name="chevron-down" size={20} />
          </View>
        )}
        renderItem={({ optionIndex }, isSelected) => (
          <OptionRow option={options[optionIndex]} isSelected={isSelected} />
        )}
      />
    </View>
  );
}

type OptionRowProps = { option: SelectOption<unknown> | undefined; isSelected?: boolean };

/** `option` is undefined for one render after the list shrinks: Dropdown copies it in an effect. */
function OptionRow({ option, isSelected }: OptionRowProps): ReactElement {
  return (
    <View style={styles.option}>
      {option?.leading}
      <View style={styles.optionText}>
        <AppText variant="label" typedText={option?.typedText}>
          {option?.label}
        </AppText>
        {option?.description && <AppText variant="caption">{option.description}</AppText>}
      </View>
      {isSelected && <Icon name="checkmark" size={22} />}
    </View>
  );
}

const outline = {
  borderWidth: THEME.border.thin,
  borderColor: THEME.color.ink,
  borderRadius: THEME.radius.card,
  backgroundColor: THEME.color.white,
};

const styles = StyleSheet.create({
  frame: outline,
  invalidFrame: { borderColor: THEME.color.danger },
  leading: { minHeight: 52, justifyContent: 'center', paddingLeft: THEME.space.sm },
  text: { fontSize: 18, color: THEME.color.ink, paddingHorizontal: THEME.space.sm },
  placeholder: { color: THEME.color.mutedText },
  chevron: { paddingRight: THEME.space.md },
  list: { ...outline, maxWidth: THEME.maxContentWidth, overflow: 'hidden' },
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: THEME.space.md,
    paddingHorizontal: THEME.space.lg,
    paddingVertical: THEME.space.sm,
  },
  optionText: { flex: 1 },
});
