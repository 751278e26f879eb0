import type { RoutingRule } from '../../domain/browser/routing';
import { parseHostPattern, type PatternFailure } from '../../domain/browser/routingPattern';
import { createFailure, createSuccess, type Result } from '../../domain/result';
import { findItem } from '../../domain/versionedList';
import { createId } from '../../services/createId';
import type { AppThunk } from '../types';
import { ruleAdded, ruleMoved, ruleRemoved, ruleUpdated, selectRoutingRules } from './routingSlice';

export type RuleFailure = PatternFailure | 'duplicate';

/** Adds or updates the rule `id`, and returns `id`. A rule that another phone has deleted is added again. */
export function saveRule(
  patternText: string,
  target: RoutingRule['target'],
  id = createId(),
): AppThunk<Result<string, RuleFailure>> {
  return (dispatch, getState) => {
    const pattern = parseHostPattern(patternText);
    if (!pattern.ok) {
      return pattern;
    }
    const rules = selectRoutingRules(getState());
    if (rules.some(rule => rule.pattern === pattern.value && rule.id !== id)) {
      return createFailure('duplicate');
    }
    const content = { id, pattern: pattern.value, target };
    dispatch(findItem(rules, id) ? ruleUpdated(content) : ruleAdded(content));
    return createSuccess(id);
  };
}

/** Returns a function that restores the rule at its index. */
export function deleteRule({ id, pattern, target }: RoutingRule): AppThunk<() => void> {
  return (dispatch, getState) => {
    const index = selectRoutingRules(getState()).findIndex(rule => rule.id === id);
    dispatch(ruleRemoved(id));
    return function restoreRule() {
      dispatch(ruleAdded({ id, pattern, target }));
      dispatch(ruleMoved({ ruleId: id, targetRuleId: selectRoutingRules(getState()).at(index)?.id ?? id }));
    };
  };
}
