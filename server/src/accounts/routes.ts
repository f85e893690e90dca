import { CODE_MINUTES, codeRequestSchema, profileEditSchema, signInSchema } from '@dancecard/domain/accounts';
import { route, type Route } from '../platform/route';
import { transact } from '../platform/services';
import { sendCode } from './codes';
import { deleteAccount } from './deletion';
import { renewSession, signIn, signOut } from './sessions';
import { editProfile, readUser } from './users';

export const accountRoutes: Route[] = [
  route('POST /auth/code', 'public', async ({ services, body, request }) => {
    await sendCode(services, body(codeRequestSchema).email, request.ip ?? '');
    return { expiresInMinutes: CODE_MINUTES };
  }),
  route('POST /auth/signin', 'public', ({ services, body }) => signIn(services, body(signInSchema))),
  // Not through `write`, which could store the token in its reply.
  route('POST /auth/refresh', 'user', ({ services, actor }) =>
    transact(services, actor, (work) => renewSession(work, actor)),
  ),
  route('POST /auth/signout', 'user', ({ write }) => write(signOut)),
  route('GET /me', 'user', ({ services, actor }) => readUser(services.db, actor)),
  route('PATCH /me', 'user', ({ write, body }) => write((work) => editProfile(work, body(profileEditSchema)))),
  route('DELETE /me', 'client', ({ write }) => write(deleteAccount)),
];
