import type {
  Member,
  MemberDeletion,
  MemberUpdate,
  ServerConfig,
  SignInResult,
} from '@/shared/api';

import { defineRoute, type RouteHandler } from '../route';

export const FAKE_TOKEN = 'fake-token';

const signIn: RouteHandler<SignInResult> = ({ data }) => ({
  token: FAKE_TOKEN,
  member: data.member,
});

export const accountRoutes = [
  defineRoute<ServerConfig>('GET /config', ({ data }) => data.config),
  defineRoute<void>('POST /auth/email/request', () => {}),
  defineRoute('POST /auth/email/verify', signIn),
  defineRoute('POST /auth/google', signIn),
  defineRoute<void>('POST /auth/sign-out', () => {}),
  defineRoute<MemberDeletion>('GET /members/{id}/deletion', () => ({ isDeleted: false })),
  defineRoute<Member>('GET /me', ({ data }) => data.member),
  defineRoute<Member, MemberUpdate>('PATCH /me', ({ data, body }) => {
    const member = Object.assign(data.member, body);
    member.isProfileComplete = member.displayName !== '' && member.termsAccepted;
    return member;
  }),
];
