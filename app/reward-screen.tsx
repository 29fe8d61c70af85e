import { type ReactElement, useEffect } from 'react';

import type { RewardSticker, RootScreenProps } from '@/app/routes';
import { Celebration } from '@/components/reward/celebration';
import { mergeRepeatedStickers } from '@/components/reward/merge-stickers';
import { NoStickers } from '@/components/reward/no-stickers';
import { RewardActions } from '@/components/reward/reward-actions';
import { StickerGrid } from '@/components/reward/sticker-grid';
import { createUtterance } from '@/content/lines';
import { useActiveProfile } from '@/contexts/database-context';
import { useSpeech } from '@/hooks/use-speech';
import { useChildTranslation } from '@/hooks/use-translation';

export function RewardScreen({ navigation, route }: RootScreenProps<'Reward'>): ReactElement {
  const { name = '', activeLanguage: language = 'en' } = useActiveProfile() ?? {};
  const t = useChildTranslation(language);
  const { speak, playSoundEffect, isSpeaking } = useSpeech();
  const stickers = mergeRepeatedStickers(route.params.stickers);
  const hasStickers = stickers.length > 0;

  useEffect(() => {
    playSoundEffect('fanfare');
    void speak(createUtterance(language, [hasStickers ? 'shared.rewardIntro' : 'shared.findMore']));
  }, [hasStickers, language, playSoundEffect, speak]);

  function speakWord(sticker: RewardSticker): void {
    void speak(createUtterance(sticker.language, [`word.${sticker.vocabKey}.word`]));
  }

  // The screen still takes taps during its exit transition, when it is no longer focused.
  function playAgain(): void {
    if (navigation.isFocused()) navigation.replace('Adventure', route.params.adventure);
  }

  return (
    <Celebration title={t('reward.title', { name })} childName={name} isSpeaking={isSpeaking}>
      {hasStickers ? (
        <StickerGrid stickers={stickers} onPress={speakWord} />
      ) : (
        <NoStickers language={language} />
      )}
      <RewardActions
        language={language}
        onHome={() => navigation.popTo('Home')}
        onPlayAgain={playAgain}
      />
    </Celebration>
  );
}
