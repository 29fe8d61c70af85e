import { type ReactElement, useState } from 'react';
import {
  type LayoutChangeEvent,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { Kiko, type KikoPose } from '@/components/character/kiko';
import { Drift } from '@/components/story/drift';
import { SceneLayer } from '@/components/story/scene-layer';
import { SCENES } from '@/components/story/scenes';
import { fitStage, getSlotFrame, type Size, STAGE } from '@/components/story/stage';
import { Picture } from '@/components/ui/picture';
import { PopIn } from '@/components/ui/pop-in';
import type { StoryKey } from '@/content/enums';

/** The scene shows first, so that the child sees the newest object arrive. */
const POP_DELAY_MS = 350;

type Props = {
  storyKey: StoryKey;
  /** Vocabulary keys of the step objects that have been found, oldest first. */
  foundKeys: readonly string[];
  pose: KikoPose;
  isSpeaking?: boolean;
  style: StyleProp<ViewStyle>;
};

/** Fills the box that `style` gives it. */
export function StoryScene({
  storyKey,
  foundKeys,
  pose,
  isSpeaking = false,
  style,
}: Props): ReactElement {
  const [measuredBox, setMeasuredBox] = useState<Size | null>(null);
  const { Background, DriftingLayer, Foreground, drift, kikoSlot, slotByVocabKey } =
    SCENES[storyKey];
  const box = measuredBox ?? STAGE;
  const layout = fitStage(box);
  const foundSlots = Object.entries(slotByVocabKey).filter(([key]) => foundKeys.includes(key));

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen that is covered by another can report an empty box.
    if (width > 0 && height > 0) setMeasuredBox({ width, height });
  }

  return (
    <View
      testID={`story-scene-${storyKey}`}
      style={[styles.box, style, !measuredBox && styles.unmeasured]}
      onLayout={handleLayout}
    >
      <SceneLayer box={box} Content={Background} />
      <Drift amplitudeX={drift.x * layout.scale} amplitudeY={drift.y * layout.scale}>
        <SceneLayer box={box} Content={DriftingLayer} />
      </Drift>
      <View style={[styles.slot, getSlotFrame(kikoSlot, layout)]}>
        <Kiko pose={pose} size={kikoSlot.size * layout.scale} isSpeaking={isSpeaking} />
      </View>
      {Foreground && <SceneLayer box={box} Content={Foreground} />}
      {foundSlots.map(([key, slot]) => {
        const picture = <Picture name={`story/${key}`} size={slot.size * layout.scale} />;
        return (
          <View key={key} style={[styles.slot, getSlotFrame(slot, layout)]}>
            {key === foundKeys.at(-1) ? <PopIn delayMs={POP_DELAY_MS}>{picture}</PopIn> : picture}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { overflow: 'hidden', pointerEvents: 'none' },
  unmeasured: { opacity: 0 },
  slot: { position: 'absolute', alignItems: 'center', justifyContent: 'flex-end' },
});
