import { AGENT_PATH } from '../../domain/agent/agentSettings';
import { hashToken } from '../../domain/agent/token';
import type { RequestHead } from './http';
import type { Refusal } from './refusals';

/** Any port, because a computer can forward from a different one. */
const LOOPBACK_HOST_PATTERN = /^(?:127\.0\.0\.1|localhost|\[::1\])(?::\d+)?$/i;
const BEARER_PATTERN = /^Bearer +(\S+)$/i;

/** Returns why the request must be refused, or `undefined` if its body may be read. */
export function checkRequestHead({ path, headers }: RequestHead, tokenHash: string | null): Refusal | undefined {
  if (headers.has('origin')) {
    return 'webPage';
  }
  // After DNS rebinding, a page reaches the server under its own host name.
  if (!LOOPBACK_HOST_PATTERN.test(headers.get('host') ?? '')) {
    return 'foreignHost';
  }
  const token = BEARER_PATTERN.exec(headers.get('authorization') ?? '')?.[1];
  if (token === undefined) {
    return 'missingToken';
  }
  if (hashToken(token) !== tokenHash) {
    return 'wrongToken';
  }
  return path === AGENT_PATH ? undefined : 'unknownPath';
}
