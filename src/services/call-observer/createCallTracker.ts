import { v4 as createUuid } from 'uuid'
import type { ObservedCall } from './CallObserver'

interface CallKitCall {
  callUUID: string
  hasConnected: boolean
  hasEnded: boolean
  onHold: boolean
  outgoing: boolean
}

export interface CallSignals {
  callKitCalls: CallKitCall[]
  hasInjectableCall: boolean
}

/**
 * Merges the two iOS signals into calls with stable ids. Injection availability
 * reveals an "unlisted" call, from an app that does not use CallKit, but it can
 * also begin before a CallKit call is listed and outlast its hang-up.
 */
export function createCallTracker(): (signals: CallSignals) => ObservedCall[] {
  // A calling app may reuse a UUID, so each call gets an id of its own.
  let idsByUuid = new Map<string, string>()
  let unlistedCallId: string | null = null
  // True once the current period of availability is attributed to CallKit.
  let isInjectionFromCallKit = false

  function assignCallId(call: CallKitCall): string {
    const isRinging = !call.hasConnected && !call.outgoing
    if (unlistedCallId === null || isRinging) return createUuid()
    const id = unlistedCallId
    unlistedCallId = null
    return id
  }

  function trackListedCalls(callKitCalls: CallKitCall[]): ObservedCall[] {
    const previousIds = idsByUuid
    idsByUuid = new Map()
    return callKitCalls
      .filter((call) => !call.hasEnded)
      .map((call) => {
        const id = previousIds.get(call.callUUID) ?? assignCallId(call)
        idsByUuid.set(call.callUUID, id)
        return { id, isConnected: call.hasConnected, isOnHold: call.onHold }
      })
  }

  function trackUnlistedCall(signals: CallSignals): void {
    if (!signals.hasInjectableCall) {
      unlistedCallId = null
      isInjectionFromCallKit = false
    } else if (signals.callKitCalls.length > 0) {
      // An unlisted call continues while another rings, until that is answered.
      if (signals.callKitCalls.some((call) => call.hasConnected))
        unlistedCallId = null
      isInjectionFromCallKit = unlistedCallId === null
    } else if (!isInjectionFromCallKit) {
      unlistedCallId ??= createUuid()
    }
  }

  return (signals) => {
    const listedCalls = trackListedCalls(signals.callKitCalls)
    trackUnlistedCall(signals)
    if (unlistedCallId === null) return listedCalls
    return [
      { id: unlistedCallId, isConnected: true, isOnHold: false },
      ...listedCalls,
    ]
  }
}
