// Runs in a child process, because oidc-provider is an ES module that Jest cannot load.
import { once } from 'node:events'
import { createServer } from 'node:http'
import Provider from 'oidc-provider'

const server = createServer().listen(0, '127.0.0.1')
await once(server, 'listening')
const issuer = `http://127.0.0.1:${server.address().port}`

const provider = new Provider(issuer, {
  clients: [
    {
      client_id: 'tailkeep',
      application_type: 'native',
      token_endpoint_auth_method: 'none',
      grant_types: ['authorization_code', 'refresh_token'],
      redirect_uris: [process.argv[2]],
    },
  ],
  claims: { email: ['email'], profile: ['name'] },
  pkce: { required: () => true },
  ttl: { AccessToken: 600 },
})
server.on('request', provider.callback())
process.on('disconnect', () => process.exit())
process.send(issuer)
