/** Omitting `operation` matches every operation of the service. */
export interface FaultControls<Operation extends string> {
  failNextCall: (operation?: Operation, error?: Error) => void
  /** `callNumber` counts matching calls from now, starting at 1. */
  failNthCall: (
    callNumber: number,
    operation?: Operation,
    error?: Error
  ) => void
  failAllCalls: (operation?: Operation, error?: Error) => void
  /** Keeps matching calls pending until `clearFaults`. */
  suspendCalls: (operation?: Operation) => void
  clearFaults: () => void
}

interface FaultInjector<Operation extends string> {
  faultControls: FaultControls<Operation>
  /** Runs `action` asynchronously and in call order, unless a fault applies. */
  runOperation: <Result>(
    operation: Operation,
    action: () => Result | Promise<Result>
  ) => Promise<Result>
}

interface FailureRule<Operation> {
  operation: Operation | undefined
  error: Error | undefined
  /** Null fails every matching call. */
  failingCallNumber: number | null
  callCount: number
}

export function createFaultInjector<Operation extends string>(
  defaultError?: Error
): FaultInjector<Operation> {
  const failureRules = new Set<FailureRule<Operation>>()
  const suspendedOperations = new Set<Operation | undefined>()
  const resumeCallbacks: (() => void)[] = []

  function addFailureRule(
    failingCallNumber: number | null,
    operation?: Operation,
    error = defaultError
  ): void {
    failureRules.add({ operation, error, failingCallNumber, callCount: 0 })
  }

  function applyFailureRules(operation: Operation): void {
    for (const rule of failureRules) {
      if (rule.operation && rule.operation !== operation) continue
      rule.callCount += 1
      if (
        rule.failingCallNumber === null ||
        rule.failingCallNumber === rule.callCount
      ) {
        throw rule.error ?? new Error(`Injected failure in ${operation}`)
      }
    }
  }

  function waitUntilResumed(operation: Operation): Promise<void> {
    return suspendedOperations.has(operation) ||
      suspendedOperations.has(undefined)
      ? new Promise((resolve) => resumeCallbacks.push(resolve))
      : Promise.resolve()
  }

  return {
    faultControls: {
      failNextCall: (operation, error) => addFailureRule(1, operation, error),
      failNthCall: addFailureRule,
      failAllCalls: (operation, error) =>
        addFailureRule(null, operation, error),
      suspendCalls: (operation) => {
        suspendedOperations.add(operation)
      },
      clearFaults: () => {
        failureRules.clear()
        suspendedOperations.clear()
        for (const resumeCall of resumeCallbacks.splice(0)) resumeCall()
      },
    },
    runOperation: async (operation, action) => {
      applyFailureRules(operation)
      await waitUntilResumed(operation)
      return action()
    },
  }
}
