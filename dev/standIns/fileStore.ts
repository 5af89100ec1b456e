import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import webdav from 'webdav-server';
import { StandIn } from './standIn';

const { HTTPBasicAuthentication, SimpleUserManager, WebDAVServer } = webdav.v2;

/** The webdav-server package, holding its files in memory. Only the ways to misbehave are ours. */
export class FileStore extends StandIn<{ path: string }> {
  readonly settings;
  readonly router = Router();

  constructor(readonly url: string) {
    super();
    this.settings = { url, user: 'shop', secret: randomUUID() as string };
    const users = new SimpleUserManager();
    users.addUser(this.settings.user, this.settings.secret, true);
    const server = new WebDAVServer({
      httpAuthentication: new HTTPBasicAuthentication(users),
      requireAuthentification: true,
    });

    this.router.use(async (request, response) => {
      await this.beforeAnswering();
      if (this.behaviour.outcome === 'fail') return response.sendStatus(503);
      if (this.behaviour.outcome === 'decline') return response.sendStatus(507);
      if (this.behaviour.outcome === 'loseReply') return response.destroy();
      const path = decodeURIComponent(request.path);
      response.on('finish', () => {
        if (request.method === 'PUT' && response.statusCode < 300)
          this.received.push({ path });
      });
      server.executeRequest(request, response, request.baseUrl);
    });
  }

  async read(path: string): Promise<Buffer> {
    const { user, secret } = this.settings;
    const reply = await fetch(
      this.url + path.split('/').map(encodeURIComponent).join('/'),
      {
        headers: { authorization: `Basic ${btoa(`${user}:${secret}`)}` },
      },
    );
    return Buffer.from(await reply.arrayBuffer());
  }
}
