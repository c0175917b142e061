import { z } from 'zod'

export const permissionStatusSchema = z.enum([
  'undetermined',
  'granted',
  'denied',
])

export type PermissionStatus = z.infer<typeof permissionStatusSchema>
