import type { PhoneStore } from '../../common/PhoneState'
import { worldSchema, type World } from '../../common/world'

/** Throws for an unknown field or an invalid value. */
export function updateWorld(store: PhoneStore, changes: Partial<World>): void {
  store.setState(({ world, worldRevision }) => ({
    world: worldSchema.parse({ ...world, ...changes }),
    worldRevision: worldRevision + 1,
  }))
}
