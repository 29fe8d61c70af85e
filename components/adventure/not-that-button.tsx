import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/ui/button';
import type { Language } from '@/content/enums';
import { useChildTranslation } from '@/hooks/use-translation';

type Props = { language: Language; onPress(): void; style?: StyleProp<ViewStyle> };

export function NotThatButton({ language, onPress, style }: Props): ReactElement {
  const t = useChildTranslation(language);

  return (
    <Button
      label={t('adventure.notThat')}
      icon="arrow-undo"
      tone="white"
      size="small"
      onPress={onPress}
      style={style}
      testID="not-that-button"
    />
  );
}
