import type { TFunction } from 'i18next'
import type { ToastStore } from '@/components/toast/createToastStore'
import type { Services } from '@/services/Services'

/** What every feature store is created from. */
export type FeatureDependencies = {
  services: Services
  t: TFunction
  toasts: ToastStore
}
