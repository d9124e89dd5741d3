import { createFakeCloudAccount } from '@dev/fakes/createFakeCloudSync'
import { createSeededServices } from '@dev/sample-data/createSeededServices'
import { createInMemoryServer } from '@dev/sync-server/createInMemoryServer'
import {
  applyEdit,
  type EditType,
  type SavedVersion,
  type SimulatedDevice,
} from './applyEdit'
import { createRequestQueue, type RequestFault } from './createRequestQueue'
import { startKillableProcess } from './startKillableProcess'

export const DEVICE_COUNT = 3
/** Enough to push, to restore audio that a race erased, and to download it. */
const CONVERGENCE_ROUND_COUNT = 3

type Action =
  | {
      type: 'edit'
      editType: EditType
      itemIndex: number
      clockOffsetMs: number
    }
  | { type: 'deliver'; messageIndex: number; fault: RequestFault | null }
  | { type: 'wait'; delayMs: number }
  | { type: 'setOnline'; isOnline: boolean }
  | { type: 'startCycle' | 'completeCycle' | 'restart' }

interface SimulationEvent {
  deviceIndex: number
  action: Action
  /** Kills the device if it takes more steps than this in response to the action. */
  stepLimit?: number | null
}

/** Needs Jest's fake timers. The same events always give the same result. */
interface Simulation {
  devices: SimulatedDevice[]
  savedVersions: SavedVersion[]
  /** Resolves to true when the device was killed and restarted. */
  applyEvent: (event: SimulationEvent) => Promise<boolean>
  /** Syncs every device without faults, then stops it. */
  finishSimulation: () => Promise<void>
}

function flushPromises(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0)
}

export async function startSimulation(): Promise<Simulation> {
  const queue = createRequestQueue(createInMemoryServer().fetch)
  const cloudAccount = createFakeCloudAccount()
  const savedVersions: SavedVersion[] = []
  const devices: SimulatedDevice[] = []
  while (devices.length < DEVICE_COUNT) {
    const { services } = await createSeededServices({
      isPremium: true,
      settings: { syncEnabled: true },
      cloudAccount,
      fetch: queue.fetch,
    })
    devices.push({ services, appProcess: await startKillableProcess(services) })
  }

  async function completeCycle({ appProcess }: SimulatedDevice): Promise<void> {
    void appProcess.sync.syncNow()
    await flushPromises()
    while (!queue.isEmpty()) {
      queue.deliverMessage(0, null)
      await flushPromises()
    }
  }

  async function applyAction(
    device: SimulatedDevice,
    action: Action
  ): Promise<void> {
    switch (action.type) {
      case 'edit': {
        jest.setSystemTime(Date.now() + action.clockOffsetMs)
        const version = await applyEdit(device, {
          ...action,
          title: `Version ${savedVersions.length}`,
        })
        jest.setSystemTime(Date.now() - action.clockOffsetMs)
        if (version) savedVersions.push(version)
        return
      }
      case 'deliver':
        return queue.deliverMessage(action.messageIndex, action.fault)
      case 'wait':
        return jest.advanceTimersByTimeAsync(action.delayMs)
      case 'setOnline':
        return device.services.connectivity.setState({
          isOnline: action.isOnline,
        })
      case 'startCycle':
        return void device.appProcess.sync.syncNow()
      case 'completeCycle':
        return completeCycle(device)
      case 'restart':
        return device.appProcess.killProcess()
    }
  }

  return {
    devices,
    savedVersions,
    applyEvent: async ({ deviceIndex, action, stepLimit }) => {
      const device = devices[deviceIndex]
      if (!device) throw new Error(`No device at deviceIndex=${deviceIndex}`)
      // An edit always completes, so that `savedVersions` holds only confirmed saves.
      if (action.type !== 'edit')
        device.appProcess.setStepLimit(stepLimit ?? Infinity)
      await applyAction(device, action)
      await flushPromises()
      device.appProcess.setStepLimit(Infinity)
      if (device.appProcess.isAlive()) return false
      device.appProcess = await startKillableProcess(device.services)
      await flushPromises()
      return true
    },
    finishSimulation: async () => {
      for (const { services } of devices)
        services.connectivity.setState({ isOnline: true })
      for (let round = 0; round < CONVERGENCE_ROUND_COUNT; round += 1) {
        for (const device of devices) await completeCycle(device)
      }
      for (const { appProcess } of devices) appProcess.killProcess()
      jest.clearAllTimers()
    },
  }
}
