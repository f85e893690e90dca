import { newMessageSchema, readMarkSchema } from '@dancecard/domain/messages';
import { route, type Route } from '../platform/route';
import { transact } from '../platform/services';
import { socketRoute, type SocketRoute } from '../platform/socketRoute';
import { markRead } from './markRead';
import { listMessages, messagePageSchema } from './messageList';
import { sendMessage } from './sendMessage';
import { listThreads, threadPageSchema } from './threadList';

export const chatRoutes: Route[] = [
  route('GET /threads', 'user', ({ services, actor, query }) => listThreads(services, actor, query(threadPageSchema))),
  route('GET /events/:id/messages', 'user', ({ services, actor, id, query }) =>
    listMessages(services, actor, id(), query(messagePageSchema)),
  ),
];

export const chatSocketRoutes: SocketRoute[] = [
  socketRoute('message:send', newMessageSchema, async (services, actor, input) => ({
    message: await sendMessage(services, actor, input),
  })),
  socketRoute('message:read', readMarkSchema, (services, actor, mark) =>
    transact(services, actor, (work) => markRead(work, mark)),
  ),
];
