import type { AddressInfo } from 'node:net';

import type { FastifyInstance } from 'fastify';

import type { Context } from '../purchase/context';
import { ownUrl } from './http/address';
import { createApp } from './http/app';
import { keepSweeping } from './jobs/sweep';
import { openContext, type ContextOverrides } from './openContext';
import type { Settings } from './settings';
import { StartupError } from '../platform/startupError';

export interface ServerOptions extends ContextOverrides {
  /** The web build of the app. Without it, only the API is served. */
  webDir?: string;
}

export interface RunningServer {
  url: string;
  context: Context;
  /** Finishes the requests in flight first. */
  stop: () => Promise<void>;
}

async function listen(app: FastifyInstance, { host, port }: Settings): Promise<number> {
  await app.listen({ host, port }).catch((error: unknown) => {
    throw new StartupError(`The server cannot listen on HOST ${host} and PORT ${port}`, error);
  });
  return (app.server.address() as AddressInfo).port;
}

export async function startServer(
  settings: Settings,
  { webDir, ...overrides }: ServerOptions = {},
): Promise<RunningServer> {
  let url = '';
  const context = await openContext(settings, { publicUrl: () => settings.publicUrl ?? url, ...overrides });
  const { database, news } = context;
  try {
    await database.listen({
      onNews: (userId) => news.wake(userId),
      onGap: () => news.wakeAll(),
      onError: context.reportError,
      settle: (time) => context.arrivals.settleOwn(time),
    });
    const app = await createApp(context, settings, webDir);
    url = ownUrl(settings, await listen(app, settings));
    const sender = settings.mail && new (await import('./jobs/mailSender')).Sender(context, settings.mail);
    const stopSweeping = keepSweeping(context);
    return {
      url,
      context,
      async stop() {
        news.close();
        await Promise.all([app.close(), stopSweeping(), sender?.stop()]);
        context.threads.close();
        await database.close();
      },
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}
