import type { ReactElement } from 'react';

import { PictureCard } from '@/components/adventure/picture-card';
import { useAdventureLayout } from '@/components/adventure/use-adventure-layout';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Picture } from '@/components/ui/picture';
import { THEME } from '@/constants/theme';
import type { Blocker, RoundController } from '@/hooks/round/use-round';
import { useChildTranslation } from '@/hooks/use-translation';

type Props = { controller: RoundController; blocker: Blocker; onOpenSettings(): void };

export function BlockerCard({ controller, blocker, onOpenSettings }: Props): ReactElement {
  const t = useChildTranslation(controller.state.language);
  const { isCompact, scale } = useAdventureLayout();
  const isDenied = blocker === 'cameraDenied';
  const isModelFailure = blocker === 'modelFailed';

  return (
    <PictureCard
      pose={isModelFailure ? 'sleep' : 'think'}
      isSpeaking={controller.isSpeaking}
      testID={`blocker-${blocker}`}
      action={
        <Button
          label={t(`adventure.${blocker}.action`)}
          icon={isDenied ? 'lock-closed' : 'refresh'}
          onPress={isDenied ? onOpenSettings : controller.retry}
          testID={isDenied ? 'open-settings-button' : 'retry-button'}
        />
      }
    >
      <Picture
        name={isModelFailure ? 'ui/hourglass' : 'ui/camera'}
        size={isCompact ? 64 : 104 * scale}
      />
      <AppText
        variant="childTitle"
        size={isCompact ? 21 : 26 * scale}
        role="heading"
        align="center"
      >
        {t(`adventure.${blocker}.title`)}
      </AppText>
      <AppText
        variant="childLabel"
        weight="medium"
        size={isCompact ? 15 : 17 * scale}
        color={THEME.color.mutedText}
        align="center"
      >
        {t(`adventure.${blocker}.message`)}
      </AppText>
    </PictureCard>
  );
}
