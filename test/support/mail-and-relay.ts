import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback } from './loopback';

/** A real SMTP server that keeps what it receives, and knows no mailbox named "unknown". */
export async function startMailServer() {
  const received: { to: string[]; source: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('unknown@') ? new Error('No such mailbox') : null),
    async onData(stream, { envelope }, done) {
      received.push({
        to: envelope.rcptTo.map(({ address }) => address),
        source: await text(stream),
      });
      done();
    },
  });
  const { host, ...controls } = await listenOnLoopback(smtp.server);
  return { url: `smtp://${host}`, received, ...controls };
}

/** Answers as gorush does in sync mode. A push to the token "uninstalled" fails. */
export async function startRelay() {
  const received: { path?: string; authorization?: string; notifications: object[] }[] = [];
  const answer = { status: 200 };
  const server = createServer(async (request, response) => {
    const { notifications } = (await json(request)) as { notifications: { tokens: string[] }[] };
    const tokens = notifications.flatMap((notification) => notification.tokens);
    const logs = tokens
      .filter((token) => token === 'uninstalled')
      .map(() => ({ type: 'failed-push' }));
    if (answer.status === 200)
      received.push({
        path: request.url,
        authorization: request.headers.authorization,
        notifications,
      });
    response.writeHead(answer.status, { connection: 'close' });
    response.end(JSON.stringify({ success: 'ok', counts: tokens.length, logs }));
  });
  const { host, ...controls } = await listenOnLoopback(server);
  return { url: `http://${host}`, received, answer, ...controls };
}
