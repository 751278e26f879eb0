import type { UnknownAction } from '@reduxjs/toolkit';
import type { z } from 'zod';
import type { RootState } from '../rootReducer';

/** A part of the state that is stored as one JSON document whenever its identity changes. */
export interface PersistedValue {
  readonly documentName: string;
  selectValue(state: RootState): unknown;
  /** Returns `undefined` if `document` is malformed. */
  createLoadAction(document: unknown): UnknownAction | undefined;
}

export function definePersistedValue<Value>(
  name: string,
  schema: z.ZodType<Value>,
  selectValue: (state: RootState) => NoInfer<Value> | undefined,
  createAction: (value: NoInfer<Value>) => UnknownAction,
): PersistedValue {
  return {
    documentName: `state/${name}`,
    selectValue,
    createLoadAction(document) {
      const parsed = schema.safeParse(document);
      return parsed.success ? createAction(parsed.data) : undefined;
    },
  };
}
