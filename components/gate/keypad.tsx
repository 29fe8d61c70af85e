import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { RaisedPressable } from '@/components/ui/raised-pressable';
import { THEME } from '@/constants/theme';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

type Props = {
  keyHeight: number;
  isDisabled: boolean;
  onDigit(digit: string): void;
  onDelete(): void;
  onSubmit(): void;
};

export function Keypad({
  keyHeight,
  isDisabled,
  onDigit,
  onDelete,
  onSubmit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const keyProps = { isDisabled, radius: 20, style: [styles.key, { height: keyHeight }] };

  function renderDigitKey(digit: string): ReactElement {
    return (
      <RaisedPressable
        {...keyProps}
        key={digit}
        accessibilityLabel={digit}
        onPress={() => onDigit(digit)}
        testID={`gate-key-${digit}`}
      >
        <AppText variant="title" size={28} maxFontSizeMultiplier={1.2}>
          {digit}
        </AppText>
      </RaisedPressable>
    );
  }

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits.join('')} style={styles.row}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <RaisedPressable
          {...keyProps}
          accessibilityLabel={t('gate.deleteDigit')}
          onPress={onDelete}
          testID="gate-delete"
        >
          <Icon name="backspace-outline" size={30} />
        </RaisedPressable>
        {renderDigitKey('0')}
        <RaisedPressable
          {...keyProps}
          tone="primary"
          accessibilityLabel={t('gate.submit')}
          onPress={onSubmit}
          testID="gate-submit"
        >
          <Icon name="checkmark" size={34} />
        </RaisedPressable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { width: '100%', maxWidth: 340, gap: 10 },
  row: { flexDirection: 'row', gap: THEME.space.md },
  key: { flex: 1 },
});
