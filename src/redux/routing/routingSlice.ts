import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { routingRuleSchema, type RoutingRule } from '../../domain/browser/routing';
import {
  appendItem,
  createListSchema,
  moveItem,
  removeItem,
  updateItem,
  type ItemContent,
  type VersionedList,
} from '../../domain/versionedList';
import { addTimestamp } from '../addTimestamp';

export const routingStateSchema = createListSchema(routingRuleSchema);

const initialState: VersionedList<RoutingRule> = { items: [], tombstones: [] };

export const routingSlice = createSlice({
  name: 'routing',
  initialState,
  reducers: create => ({
    rulesLoaded: create.reducer((_state, action: PayloadAction<VersionedList<RoutingRule>>) => action.payload),
    ruleAdded: create.preparedReducer(addTimestamp<ItemContent<RoutingRule>>, (state, { payload, meta }) =>
      appendItem(state, payload, meta.now),
    ),
    ruleUpdated: create.preparedReducer(addTimestamp<ItemContent<RoutingRule>>, (state, { payload, meta }) =>
      updateItem(state, payload.id, payload, meta.now),
    ),
    ruleMoved: create.reducer((state, { payload }: PayloadAction<{ ruleId: string; targetRuleId: string }>) =>
      moveItem(state, payload.ruleId, payload.targetRuleId),
    ),
    ruleRemoved: create.preparedReducer(addTimestamp<string>, (state, { payload: ruleId, meta }) =>
      removeItem(state, ruleId, meta.now),
    ),
  }),
  selectors: {
    selectRoutingRules: state => state.items,
  },
});

export const { rulesLoaded, ruleAdded, ruleUpdated, ruleMoved, ruleRemoved } = routingSlice.actions;
export const { selectRoutingRules } = routingSlice.selectors;
