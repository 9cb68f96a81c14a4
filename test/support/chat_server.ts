import { once } from 'node:events'
import { createServer } from 'node:http'
import { text } from 'node:stream/consumers'

export function toCompletion(content) {
  return JSON.stringify({ choices: [{ message: { role: 'assistant', content } }] })
}

/** A loopback chat completions server. It records each request, and never answers a null `reply`. */
export async function startChatServer() {
  const httpServer = createServer(async (request, response) => {
    const { method, url, headers } = request
    server.requests.push({ method, url, headers, body: await text(request) })
    httpServer.emit('recorded', response)
    if (!server.reply) return
    response.writeHead(server.reply.status ?? 200, server.reply.headers).end(server.reply.body)
  })
  await once(httpServer.listen(0, '127.0.0.1'), 'listening')
  const { port } = httpServer.address()
  const server = {
    port,
    address: `http://127.0.0.1:${port}/v1/chat/completions`,
    requests: [],
    reply: { body: toCompletion('{"insights": []}') },
    /** Resolves with the response object of the next request. */
    waitForRequest: async () => (await once(httpServer, 'recorded'))[0],
    close() {
      httpServer.closeAllConnections()
      return new Promise((resolve) => httpServer.close(resolve))
    },
  }
  return server
}
