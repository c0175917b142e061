import { useMemo } from 'react'
import type { IconName } from '@/components/Icon'
import type { Take } from '@/types/take'
import type { Stores } from '../createStores'
import { describeError } from '../describeError'
import { useStores } from '../StoresContext'

function createTakeActions({ i18n: { t }, takes, toasts }: Stores) {
  const { showToast } = toasts.getState()
  const store = takes.getState()

  /** Resolves with whether `mutation` succeeded. */
  async function reportOutcome(
    mutation: Promise<unknown>,
    successToast?: { message: string; icon: IconName }
  ): Promise<boolean> {
    try {
      await mutation
      if (successToast) showToast(successToast)
      return true
    } catch (error) {
      showToast({
        message: t('library.changeFailed', { cause: describeError(t, error) }),
        icon: 'triangle-alert',
      })
      return false
    }
  }

  return {
    toggleFavourite: ({ id }: Take) =>
      reportOutcome(
        store.updateTake(id, (take) => ({ favourite: !take.favourite }))
      ),
    deleteTake: ({ id }: Take) =>
      reportOutcome(store.deleteTake(id), {
        message: t('library.deleted.moved'),
        icon: 'trash-2',
      }),
    restoreTake: ({ id }: Take) =>
      reportOutcome(store.restoreTake(id), {
        message: t('library.deleted.restored'),
        icon: 'undo-2',
      }),
    discardTake: ({ id }: Take) => reportOutcome(store.discardTake(id)),
    removeMissingTake: ({ id }: Take) =>
      reportOutcome(store.removeMissingTake(id)),
    discardDeletedTakes: () => reportOutcome(store.discardDeletedTakes()),
  }
}

/** The one-tap mutations of takes, with their outcomes shown as toasts. */
export function useTakeActions() {
  const stores = useStores()
  return useMemo(() => createTakeActions(stores), [stores])
}
