import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Picture } from '@/components/ui/picture';
import { THEME } from '@/constants/theme';
import type { Language } from '@/content/enums';
import { useChildTranslation } from '@/hooks/use-translation';

type Props = { language: Language; onOpenGate(): void; onClose(): void };

/** Shows neither Kiko nor a price: a child is never asked for a purchase. */
export function AskGrownUpDialog({ language, onOpenGate, onClose }: Props): ReactElement {
  const t = useChildTranslation(language);

  return (
    <Dialog isVisible onClose={onClose} testID="ask-grown-up">
      <View style={styles.picture}>
        <Picture name="ui/grownUp" size={104} />
      </View>
      <AppText variant="childTitle" role="heading" align="center">
        {t('home.askGrownUp')}
      </AppText>
      <Button
        label={t('common.back')}
        icon="home"
        size="child"
        onPress={onClose}
        testID="ask-grown-up-close"
      />
      <Button
        label={t('home.grownUpButton')}
        icon="lock-closed"
        tone="white"
        size="small"
        onPress={onOpenGate}
        testID="ask-grown-up-continue"
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  picture: {
    alignSelf: 'center',
    padding: 20,
    borderRadius: THEME.radius.pill,
    backgroundColor: THEME.color.skyTint,
  },
});
