import { z } from 'zod';
import { listItemSchema } from '../versionedList';

export const MIN_VIEWPORT_PX = 200;
export const MAX_VIEWPORT_PX = 3_840;
export const MAX_EMULATION_NAME_LENGTH = 60;
export const MAX_USER_AGENT_LENGTH = 512;

const viewportLengthSchema = z.int().min(MIN_VIEWPORT_PX).max(MAX_VIEWPORT_PX);

/** The rules for a custom emulation, whether it comes from the form, from storage or from another phone. */
export const emulationFieldsSchema = z.object({
  name: z.string().min(1).max(MAX_EMULATION_NAME_LENGTH),
  width: viewportLengthSchema,
  height: viewportLengthSchema,
  /** Printable ASCII, so that it is a single HTTP header value. An empty string keeps the phone's own user agent. */
  userAgent: z
    .string()
    .max(MAX_USER_AGENT_LENGTH)
    .regex(/^[\x20-\x7E]*$/),
});

export const customEmulationSchema = listItemSchema.extend(emulationFieldsSchema.shape);

export type EmulationFields = z.infer<typeof emulationFieldsSchema>;
export type CustomEmulation = z.infer<typeof customEmulationSchema>;

/** A preset has no `name`, because its name is translated. */
interface PresetEmulation extends Omit<EmulationFields, 'name'> {
  id: 'phone' | 'tablet' | 'desktop';
}

export type Emulation = PresetEmulation | CustomEmulation;

export const PRESET_EMULATIONS: readonly PresetEmulation[] = [
  {
    id: 'phone',
    width: 360,
    height: 800,
    userAgent:
      'Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Mobile Safari/537.36',
  },
  {
    id: 'tablet',
    width: 820,
    height: 1_180,
    userAgent:
      'Mozilla/5.0 (iPad; CPU OS 18_6 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.6 Mobile/15E148 Safari/604.1',
  },
  {
    id: 'desktop',
    width: 1_280,
    height: 800,
    userAgent:
      'Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Safari/537.36',
  },
];
