/** Unlike nested timers, messages are not clamped to 4 ms. */
const channel = new MessageChannel()
const pendingCallbacks: (() => void)[] = []

channel.port1.onmessage = () => pendingCallbacks.shift()?.()

/** Calls resolve in order, each in a task of its own. */
export function waitForNextTask(): Promise<void> {
  return new Promise((resolve) => {
    pendingCallbacks.push(resolve)
    channel.port2.postMessage(null)
  })
}
