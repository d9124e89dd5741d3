import { milliseconds } from 'date-fns/milliseconds'
import { z } from 'zod'
import type { Entitlement } from '@/services/billing/Billing'
import type { KeyValueStorage } from '@/services/key-value-storage/KeyValueStorage'
import { parseJson } from '@/utils/parseJson'

const STORAGE_KEY = 'entitlement'
const CACHE_TTL_MS = milliseconds({ days: 7 })

const entitlementSchema = z.object({
  isPremium: z.boolean(),
  productId: z.string().nullable(),
  expiresAt: z.iso.datetime().nullable(),
  lastCheckedAt: z.iso.datetime(),
})

export async function readCachedEntitlement(
  storage: KeyValueStorage
): Promise<Entitlement | null> {
  return parseJson(await storage.getItem(STORAGE_KEY), entitlementSchema)
}

export function writeCachedEntitlement(
  storage: KeyValueStorage,
  entitlement: Entitlement
): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(entitlement))
}

export function isEntitlementValid(
  entitlement: Entitlement | null,
  nowMs: number
): boolean {
  if (!entitlement?.isPremium) return false
  return nowMs - Date.parse(entitlement.lastCheckedAt) <= CACHE_TTL_MS
}
