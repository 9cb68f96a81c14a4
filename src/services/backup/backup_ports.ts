import type { DevicePorts } from '@/ports/device/device_ports'

export type BackupPorts = Pick<
  DevicePorts,
  'cacheFiles' | 'clock' | 'cryptography' | 'documentFiles' | 'shareSheet' | 'storage'
>
