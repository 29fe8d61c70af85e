import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Picture } from '@/components/ui/picture';
import { Select } from '@/components/ui/select';
import { THEME } from '@/constants/theme';
import type { ChildProfile } from '@/services/storage/records';

const MAX_CHIP_COUNT = 3;

type Props = { profiles: ChildProfile[]; childId: string; onChange(childId: string): void };

export function ChildSwitcher({ profiles, childId, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const options = profiles.map(({ id, name, avatarKey }) => ({
    value: id,
    label: name,
    typedText: name,
    leading: <Picture name={`avatar/${avatarKey}`} size={30} />,
  }));

  if (profiles.length > MAX_CHIP_COUNT) {
    return (
      <Select
        options={options}
        value={childId}
        onChange={onChange}
        accessibilityLabel={t('dashboard.child')}
        testID="dashboard-child-select"
      />
    );
  }
  return (
    <View role="radiogroup" aria-label={t('dashboard.child')} style={styles.chips}>
      {options.map(({ value, ...chipProps }, index) => (
        <Chip
          key={value}
          {...chipProps}
          role="radio"
          isSelected={value === childId}
          onPress={() => onChange(value)}
          testID={`dashboard-child-${index}`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: THEME.space.sm },
});
