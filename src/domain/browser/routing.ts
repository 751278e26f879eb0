import { z } from 'zod';
import type { WebUrl } from '../url';
import { listItemSchema } from '../versionedList';

export const routingRuleSchema = listItemSchema.extend({
  /** A lowercase ASCII host glob. */
  pattern: z.string(),
  target: z.enum(['app', 'external']),
});

export type RoutingRule = z.infer<typeof routingRuleSchema>;

/** Matches without a regular expression, whose backtracking is exponential in the number of wildcards. */
function matchesGlob(glob: string, text: string): boolean {
  const [prefix, ...infixes] = glob.split('*');
  const suffix = infixes.pop();
  if (suffix === undefined) {
    return text === glob;
  }
  let offset = prefix.length;
  for (const infix of infixes) {
    const index = text.indexOf(infix, offset);
    if (index === -1) {
      return false;
    }
    offset = index + infix.length;
  }
  return text.startsWith(prefix) && text.slice(offset).endsWith(suffix);
}

/** `*` stands for any characters of the whole `hostname`. `*.example.com` also matches `example.com` itself. */
function matchesHostGlob(pattern: string, hostname: string): boolean {
  const host = hostname.replace(/\.$/, '');
  return matchesGlob(pattern, host) || (pattern.startsWith('*.') && matchesGlob(pattern.slice(2), host));
}

/** Returns the first rule in `rules` whose pattern matches the host of `url`. */
export function findRoutingRule(rules: readonly RoutingRule[], url: WebUrl): RoutingRule | undefined {
  return rules.find(rule => matchesHostGlob(rule.pattern, url.hostname));
}

export function isRoutedExternally(rules: readonly RoutingRule[], url: WebUrl): boolean {
  return findRoutingRule(rules, url)?.target === 'external';
}
