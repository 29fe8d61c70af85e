import type { ComponentType } from 'react';

export type Size = { width: number; height: number };

/**
 * The region of a scene that is always visible, in scene units. The layers continue past it on
 * every side, so that a scene fills a box of any aspect ratio.
 */
export const STAGE: Size = { width: 320, height: 250 };

/** A square in scene units, positioned by the middle of its bottom edge. */
type Slot = { x: number; y: number; size: number };

/** Each layer renders SVG elements in scene units. They are listed back to front. */
export type SceneDefinition = {
  Background: ComponentType;
  DriftingLayer: ComponentType;
  /** In front of Kiko and behind the step objects. */
  Foreground?: ComponentType;
  /** How far `DriftingLayer` moves to either side of its rest position, in scene units. */
  drift: { x: number; y: number };
  kikoSlot: Slot;
  slotByVocabKey: Record<string, Slot>;
};

/** `scale` is dp per scene unit; `left` and `top` are the stage's offset in the box, in dp. */
type StageLayout = { scale: number; left: number; top: number };

/** Centers the stage in `box` at the largest scale that shows all of it. */
export function fitStage(box: Size): StageLayout {
  const scale = Math.min(box.width / STAGE.width, box.height / STAGE.height);
  return {
    scale,
    left: (box.width - STAGE.width * scale) / 2,
    top: (box.height - STAGE.height * scale) / 2,
  };
}

export function getSlotFrame(
  slot: Slot,
  { scale, left, top }: StageLayout,
): Size & { left: number; top: number } {
  return {
    left: left + (slot.x - slot.size / 2) * scale,
    top: top + (slot.y - slot.size) * scale,
    width: slot.size * scale,
    height: slot.size * scale,
  };
}
