import { createTestStore } from '../../../tests/support/createTestStore';
import { ruleRemoved, selectRoutingRules } from './routingSlice';
import { deleteRule, saveRule } from './routingThunks';

function createStoreWithRules(...patterns) {
  const store = createTestStore();
  patterns.forEach(pattern => store.dispatch(saveRule(pattern, 'external')));
  return { store, rules: selectRoutingRules(store.getState()) };
}

function listPatterns(store) {
  return selectRoutingRules(store.getState()).map(rule => rule.pattern);
}

test('a second rule for the same host is refused, however it is written', () => {
  const { store } = createStoreWithRules('a.example');

  expect(store.dispatch(saveRule('https://A.example/path', 'app')).error).toBe('duplicate');
});

test('a rule can keep its pattern and change its target', () => {
  const { store, rules } = createStoreWithRules('a.example');

  store.dispatch(saveRule('a.example', 'app', rules[0].id));

  expect(selectRoutingRules(store.getState())).toMatchObject([{ pattern: 'a.example', target: 'app' }]);
});

test('an edited rule keeps its index', () => {
  const { store, rules } = createStoreWithRules('a.example', 'b.example');

  store.dispatch(saveRule('c.example', 'external', rules[0].id));

  expect(listPatterns(store)).toEqual(['c.example', 'b.example']);
});

test('saving a rule that was deleted during the edit adds it again', () => {
  const { store, rules } = createStoreWithRules('a.example');
  store.dispatch(ruleRemoved(rules[0].id));

  store.dispatch(saveRule('b.example', 'external', rules[0].id));

  expect(listPatterns(store)).toEqual(['b.example']);
});

test('a restored rule returns to its index', () => {
  const { store, rules } = createStoreWithRules('a.example', 'b.example', 'c.example');
  const restoreRule = store.dispatch(deleteRule(rules[1]));

  restoreRule();

  expect(listPatterns(store)).toEqual(['a.example', 'b.example', 'c.example']);
});
