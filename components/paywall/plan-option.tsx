import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPlanText } from '@/components/paywall/plan-text';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { RaisedPressable } from '@/components/ui/raised-pressable';
import { THEME } from '@/constants/theme';
import type { Plan } from '@/services/types';

type Props = { plan: Plan; isSelected: boolean; isDisabled: boolean; onPress(): void };

export function PlanOption({ plan, ...pressableProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { name, price, trial } = getPlanText(plan, t);
  const { isSelected } = pressableProps;

  return (
    <RaisedPressable
      {...pressableProps}
      role="radio"
      accessibilityLabel={[name, price, trial].filter(Boolean).join(', ')}
      tone={isSelected ? 'selected' : 'white'}
      radius={18}
      borderWidth={isSelected ? THEME.border.thick : THEME.border.thin}
      style={styles.option}
      contentStyle={styles.content}
      testID={`plan-${plan.productId}`}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={28}
        color={THEME.color.link}
      />
      <View style={styles.text}>
        <View style={styles.shrinkable}>
          <AppText variant="heading" size={19}>
            {name}
          </AppText>
          {trial && <AppText variant="caption">{trial}</AppText>}
        </View>
        <AppText variant="label" weight="bold" style={styles.shrinkable}>
          {price}
        </AppText>
      </View>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: 70 },
  content: {
    flexDirection: 'row',
    gap: THEME.space.sm,
    paddingHorizontal: THEME.space.md,
    paddingVertical: THEME.space.sm,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: THEME.space.sm,
  },
  shrinkable: { flexShrink: 1 },
});
