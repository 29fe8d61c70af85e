import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdultActions } from '@/components/adventure/adult-actions';
import { CountDots } from '@/components/adventure/count-dots';
import { FeedbackBubble } from '@/components/adventure/feedback-bubble';
import { HintCard } from '@/components/adventure/hint-card';
import { PromptCard } from '@/components/adventure/prompt-card';
import { RoundColumn } from '@/components/adventure/round-column';
import { SearchControls } from '@/components/adventure/search-controls';
import { useAdventureLayout } from '@/components/adventure/use-adventure-layout';
import { Viewfinder } from '@/components/adventure/viewfinder';
import { PopIn } from '@/components/ui/pop-in';
import { THEME } from '@/constants/theme';
import { useServices } from '@/contexts/services-context';
import { getCurrentTask, isHintShown } from '@/game/round/round-state';
import type { RoundController } from '@/hooks/round/use-round';

type Props = { controller: RoundController };

/** The camera with the prompt, Kiko's last answer and the controls over it. */
export function SearchView({ controller }: Props): ReactElement {
  const { state, dispatch, preview } = controller;
  const { camera } = useServices();
  const task = getCurrentTask(state);
  const { isCompact, scale, columnWidth } = useAdventureLayout();
  const { feedback } = state.progress;
  const dotSize = isCompact && (task.count ?? 0) > 5 ? 44 : THEME.touchTarget.child;
  // A small phone has no room for both the dots and Kiko's answer.
  const showsDots = task.count !== null && !(isCompact && feedback);

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <View style={StyleSheet.absoluteFill}>
        {preview.mount && <camera.Preview key={preview.mount.key} {...preview.mount.props} />}
      </View>
      {/* A count covers the whole frame, so it has no region to mark. */}
      {task.count === null && (
        <Viewfinder task={task} isRecognizing={state.phase === 'recognizing'} />
      )}
      <RoundColumn>
        <PopIn key={state.taskIndex}>
          <PromptCard state={state} onReplay={() => dispatch({ type: 'promptReplayed' })} />
        </PopIn>
        {showsDots && (
          <CountDots
            state={state}
            maxWidth={columnWidth}
            maxDotSize={dotSize}
            onCount={(dotIndex) => dispatch({ type: 'dotCounted', dotIndex })}
          />
        )}
        <View style={styles.help}>
          <View style={styles.answerRow}>
            {feedback && <FeedbackBubble task={task} feedback={feedback} />}
            {isHintShown(state) && <HintCard state={state} size={isCompact ? 72 : 96 * scale} />}
          </View>
          <AdultActions state={state} dispatch={dispatch} />
        </View>
        <SearchControls controller={controller} />
      </RoundColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: THEME.color.ink },
  help: { flex: 1, justifyContent: 'flex-end', gap: THEME.space.sm },
  answerRow: { flexDirection: 'row', alignItems: 'flex-end', gap: THEME.space.sm },
});
