import { v2 as webdav } from 'webdav-server'
import { TEST_PASSWORD } from '../../../dev/sync/test_logins'
import { startLoopbackServer } from './loopback_server'

export function startWebDavServer() {
  const users = new webdav.SimpleUserManager()
  const privileges = new webdav.SimplePathPrivilegeManager()
  privileges.setRights(users.addUser('jordan', TEST_PASSWORD), '/', ['all'])
  const server = new webdav.WebDAVServer({
    requireAuthentification: true,
    httpAuthentication: new webdav.HTTPBasicAuthentication(users),
    privilegeManager: privileges,
  })
  return startLoopbackServer((request, response) => server.executeRequest(request, response))
}
