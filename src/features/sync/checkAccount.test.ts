import { createFakeCloudAccount } from '@dev/fakes/createFakeCloudSync'
import { createSyncNetwork } from '@dev/testing/sync/createSyncNetwork'
import {
  drainRequests,
  getAudioBytes,
  getPhraseTexts,
  savePhraseText,
  syncDevices,
} from '@dev/testing/sync/deviceActions'

const DEVICE_DATA = {
  phrases: [{ text: 'Mine' }],
  recordings: [{ title: 'Laugh' }],
  settings: { rate: 1.5 },
}

let network

beforeEach(() => {
  jest.useFakeTimers()
  network = createSyncNetwork()
})

describe('another cloud account', () => {
  async function startWithOtherAccount() {
    const account = createFakeCloudAccount()
    const otherDevice = await network.startDevice({
      cloudAccount: account,
      phrases: [{ text: 'Theirs' }],
      settings: { pitch: 2 },
    })
    return {
      account,
      otherDevice,
      device: await network.startDevice(DEVICE_DATA),
    }
  }

  it('pauses before any request or merge', async () => {
    const { account, device } = await startWithOtherAccount()
    drainRequests(device)

    device.services.cloudSync.setState({ account })
    await syncDevices(device)

    expect(device.sync.store.getState().pauseCause).toBe('cloudAccountChanged')
    expect(drainRequests(device)).toEqual([])
    expect(device.settings.store.getState().pitch).toBe(1)
  })

  it('exchanges no settings when the account changes during a cycle', async () => {
    const { account, device } = await startWithOtherAccount()
    network.interceptRequests('GET /sync', (forwardRequest) => {
      device.services.cloudSync.setState({ account })
      return forwardRequest()
    })

    await syncDevices(device)

    expect(device.settings.store.getState().pitch).toBe(1)
    expect(account.getState().settingsDocument).not.toContain('rate')
  })

  it('merges everything after consent', async () => {
    const { account, device, otherDevice } = await startWithOtherAccount()
    device.services.cloudSync.setState({ account })
    await syncDevices(device)

    await device.sync.acceptAccountChange()
    await syncDevices(otherDevice)

    expect(getPhraseTexts(device)).toEqual(['Mine', 'Theirs'])
    expect(getPhraseTexts(otherDevice)).toEqual(['Mine', 'Theirs'])
    expect(getAudioBytes(otherDevice, 'Laugh')).toEqual(
      getAudioBytes(device, 'Laugh')
    )
  })

  it('asks again when the account changes between the question and the consent', async () => {
    const { account, device } = await startWithOtherAccount()
    device.services.cloudSync.setState({ account: createFakeCloudAccount() })
    await syncDevices(device)

    device.services.cloudSync.setState({ account })
    await device.sync.acceptAccountChange()

    expect(device.sync.store.getState().pauseCause).toBe('cloudAccountChanged')
  })

  it('asks again after sync is switched off and on', async () => {
    const { account, device } = await startWithOtherAccount()
    device.settings.updateSettings({ syncEnabled: false })
    device.services.cloudSync.setState({ account })

    await device.sync.enableSync()

    expect(device.sync.store.getState().pauseCause).toBe('cloudAccountChanged')
  })

  it('refuses to delete that account’s copy', async () => {
    const { account, device } = await startWithOtherAccount()
    device.services.cloudSync.setState({ account })

    expect(await device.sync.deleteSyncedCopy()).toBe('cloudAccountChanged')
    expect(network.getServerAccount(account).phrases.size).toBe(1)
  })
})

describe('a copy that another device deleted', () => {
  async function startWithDeletedCopy() {
    const device = await network.startDevice(DEVICE_DATA)
    await (await network.startDevice()).sync.deleteSyncedCopy()
    await savePhraseText(device, 'Pending')
    await syncDevices(device)
    return device
  }

  it('pauses and uploads nothing', async () => {
    const device = await startWithDeletedCopy()

    expect(device.sync.store.getState().pauseCause).toBe('syncedCopyDeleted')
    expect(network.getServerAccount().phrases.size).toBe(0)
    expect(network.cloudAccount.getState().settingsDocument).not.toContain(
      'rate'
    )
  })

  it('uploads everything after consent', async () => {
    const device = await startWithDeletedCopy()

    await device.sync.acceptAccountChange()

    expect(getPhraseTexts(await network.startDevice())).toEqual([
      'Mine',
      'Pending',
    ])
  })

  it('writes no settings when the deletion happens during a cycle', async () => {
    const device = await network.startDevice(DEVICE_DATA)
    const otherDevice = await network.startDevice()
    network.interceptRequests('GET /sync', async (forwardRequest) => {
      const response = await forwardRequest()
      await otherDevice.sync.deleteSyncedCopy()
      return response
    })

    await syncDevices(device)

    expect(network.cloudAccount.getState().settingsDocument).not.toContain(
      'rate'
    )
  })
})

describe.each([
  ['a phrase', 'POST /sync', { phrases: [{ text: 'Mine' }] }],
  ['audio', 'PUT /media', { recordings: [{ title: 'Laugh' }] }],
  ['a recording', 'POST /sync', { recordings: [{ title: 'Laugh' }] }],
])(
  'a copy that is deleted while %s is in flight',
  (_name, route, deviceData) => {
    async function startDuringDeletion() {
      const otherDevice = await network.startDevice()
      network.interceptRequests(route, async (forwardRequest) => {
        await otherDevice.sync.deleteSyncedCopy()
        await otherDevice.sync.enableSync()
        return forwardRequest()
      })
      return network.startDevice(deviceData)
    }

    it('stores nothing in the new account', async () => {
      await startDuringDeletion()

      const { phrases, recordings, media } = network.getServerAccount()
      expect([...phrases, ...recordings, ...media]).toEqual([])
    })

    it('asks for consent', async () => {
      const device = await startDuringDeletion()

      expect(device.sync.store.getState().pauseCause).toBe('syncedCopyDeleted')
    })
  }
)

describe('deleteSyncedCopy', () => {
  it('erases the server account and the cloud settings', async () => {
    const device = await network.startDevice(DEVICE_DATA)

    await device.sync.deleteSyncedCopy()
    await jest.advanceTimersByTimeAsync(60_000)

    expect(network.server.accounts.size).toBe(0)
    expect(network.cloudAccount.getState().settingsDocument).toBe(
      '{"entries":{}}'
    )
  })

  it('turns sync off and keeps local data', async () => {
    const device = await network.startDevice(DEVICE_DATA)

    await device.sync.deleteSyncedCopy()

    expect(device.settings.store.getState()).toMatchObject({
      syncEnabled: false,
      rate: 1.5,
    })
    expect(getPhraseTexts(device)).toEqual(['Mine'])
  })

  it('uploads everything when sync is enabled again', async () => {
    const device = await network.startDevice(DEVICE_DATA)
    await device.sync.deleteSyncedCopy()

    await device.sync.enableSync()

    const newDevice = await network.startDevice()
    expect(getPhraseTexts(newDevice)).toEqual(['Mine'])
    expect(getAudioBytes(newDevice, 'Laugh')).toEqual(
      getAudioBytes(device, 'Laugh')
    )
    expect(newDevice.settings.store.getState().rate).toBe(1.5)
  })

  it('works after Premium has expired', async () => {
    const device = await network.startDevice(DEVICE_DATA)
    device.services.billing.expirePremium()
    await jest.advanceTimersByTimeAsync(0)

    await device.sync.deleteSyncedCopy()

    expect(network.server.accounts.size).toBe(0)
  })

  it('uploads nothing again when it fails after the server step', async () => {
    const device = await network.startDevice(DEVICE_DATA)
    device.services.cloudSync.failNextCall('writeSettingsDocument')

    expect(await device.sync.deleteSyncedCopy()).toBe('cloudUnavailable')
    await syncDevices(device)

    expect(network.getServerAccount().phrases.size).toBe(0)
  })
})
