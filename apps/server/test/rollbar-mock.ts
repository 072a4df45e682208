import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** Rollbar's item endpoint on loopback. */
export async function startRollbarMock() {
  const items = [];
  const server = createServer(async (request, response) => {
    const { data } = await json(request);
    items.push({ accessToken: request.headers['x-rollbar-access-token'], ...data });
    response.writeHead(200, { 'content-type': 'application/json' });
    response.end(JSON.stringify({ err: 0, result: { id: null, uuid: data.uuid } }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}/api/1/item/`,
    items,
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
