import { z } from 'zod';

const fractionSchema = z.number().min(0).max(1);

/** The edges of a window as fractions of its display, so that they survive a change of resolution. */
export const windowFrameSchema = z.object({
  left: fractionSchema,
  top: fractionSchema,
  right: fractionSchema,
  bottom: fractionSchema,
});

export type WindowFrame = z.infer<typeof windowFrameSchema>;

export const FRAME_PRESET_NAMES = ['center', 'leftHalf', 'rightHalf', 'topHalf', 'bottomHalf'] as const;

export type FramePresetName = (typeof FRAME_PRESET_NAMES)[number];

export const FRAME_PRESETS: Readonly<Record<FramePresetName, WindowFrame>> = {
  center: { left: 0.15, top: 0.15, right: 0.85, bottom: 0.85 },
  leftHalf: { left: 0, top: 0, right: 0.5, bottom: 1 },
  rightHalf: { left: 0.5, top: 0, right: 1, bottom: 1 },
  topHalf: { left: 0, top: 0, right: 1, bottom: 0.5 },
  bottomHalf: { left: 0, top: 0.5, right: 1, bottom: 1 },
};

export function findFramePreset(frame: WindowFrame): FramePresetName | undefined {
  const edges = windowFrameSchema.keyof().options;
  return FRAME_PRESET_NAMES.find(name => edges.every(edge => FRAME_PRESETS[name][edge] === frame[edge]));
}

/** Returns `start` and `end` as fractions of `length`, after moving the range inside `0..length`. */
function fitRange(start: number, end: number, length: number): [number, number] {
  const size = Math.min(end - start, length);
  const offset = Math.min(Math.max(start, 0), length - size);
  return [offset / length, (offset + size) / length];
}

/** Converts `bounds` from pixels. A window that overhangs `display` keeps its size and moves onto it. */
export function convertToFrame(
  bounds: Record<keyof WindowFrame, number>,
  display: { width: number; height: number },
): WindowFrame {
  const [left, right] = fitRange(bounds.left, bounds.right, display.width);
  const [top, bottom] = fitRange(bounds.top, bounds.bottom, display.height);
  return { left, top, right, bottom };
}
