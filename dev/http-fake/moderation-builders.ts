import { randomUUID } from 'node:crypto';

import type { ModerationAction, ModerationCase } from '@/shared/api';

import { getTimeInHours } from './builders';

/** An open abuse report about a message. */
export function buildModerationCase(overrides?: Partial<ModerationCase>): ModerationCase {
  return {
    id: randomUUID(),
    kind: 'abuse',
    subjectType: 'message',
    subjectId: randomUUID(),
    category: 'spam',
    reporter: { id: randomUUID(), displayName: 'Idris' },
    accused: { id: randomUUID(), displayName: 'Omar' },
    note: 'He sends this to everyone.',
    excerpt: 'I sell 5-star reviews.',
    allowedActions: ['dismiss_case', 'remove_content', 'suspend'],
    createdAt: getTimeInHours(-2),
    ...overrides,
  };
}

export function buildModerationAction(overrides?: Partial<ModerationAction>): ModerationAction {
  return {
    id: randomUUID(),
    type: 'suspend',
    moderator: { id: randomUUID(), displayName: 'Morgan' },
    member: { id: randomUUID(), displayName: 'Omar' },
    reason: 'Spam or selling reviews',
    createdAt: getTimeInHours(-1),
    ...overrides,
  };
}
