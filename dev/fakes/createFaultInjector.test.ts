import { createFaultInjector } from './createFaultInjector'

it('fails only the nth call of the selected operation', async () => {
  const { faultControls, runOperation } = createFaultInjector()
  faultControls.failNthCall(2, 'write')

  const results = await Promise.allSettled(
    ['write', 'read', 'write', 'write'].map((operation) =>
      runOperation(operation, jest.fn())
    )
  )

  expect(results.map(({ status }) => status)).toEqual([
    'fulfilled',
    'fulfilled',
    'rejected',
    'fulfilled',
  ])
})

it('keeps a suspended call pending until faults are cleared', async () => {
  const { faultControls, runOperation } = createFaultInjector()
  const completedOperations: string[] = []
  faultControls.suspendCalls('write')

  const write = runOperation('write', () => completedOperations.push('write'))
  await runOperation('read', () => completedOperations.push('read'))
  faultControls.clearFaults()
  await write

  expect(completedOperations).toEqual(['read', 'write'])
})
