import type { ReactElement } from 'react';

import { BlockerCard } from '@/components/adventure/blocker-card';
import { ItemPicker } from '@/components/adventure/item-picker';
import { SafetyCard } from '@/components/adventure/safety-card';
import { SearchView } from '@/components/adventure/search-view';
import { StoryView } from '@/components/adventure/story-view';
import { WordView } from '@/components/adventure/word-view';
import { Landscape } from '@/components/ui/landscape';
import { findCurrentMatch, getCurrentTask } from '@/game/round/round-state';
import type { RoundController } from '@/hooks/round/use-round';

type Props = { controller: RoundController; onOpenSettings(): void };

/** Everything below the top bar. */
export function PhaseView({ controller, onOpenSettings }: Props): ReactElement | null {
  const { state, dispatch, blocker } = controller;
  if (blocker) {
    return (
      <BlockerCard controller={controller} blocker={blocker} onOpenSettings={onOpenSettings} />
    );
  }

  switch (state.phase) {
    case 'safety':
      return <SafetyCard controller={controller} />;
    case 'storyOpening':
    case 'storyScene':
    case 'storyEnding':
      return state.storyKey && <StoryView controller={controller} storyKey={state.storyKey} />;
    case 'searching':
    case 'recognizing':
      return <SearchView controller={controller} />;
    case 'picking':
      return (
        <ItemPicker
          task={getCurrentTask(state)}
          onPick={(vocabKey) => dispatch({ type: 'itemPicked', vocabKey })}
          onClose={() => dispatch({ type: 'pickerClosed' })}
        />
      );
    case 'counting':
    case 'naming':
    case 'listening':
    case 'cheering': {
      const match = findCurrentMatch(state);
      return match ? <WordView controller={controller} match={match} /> : null;
    }
    case 'completed':
    case 'abandoned':
      return <Landscape />;
  }
}
