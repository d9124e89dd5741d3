import { createFakeServices } from '@dev/fakes/createFakeServices'
import { createLibrary } from './createLibrary'

async function loadLibrary(services = createFakeServices()) {
  const library = createLibrary(services)
  await library.loadItems()
  const savePhrase = (id, fields = {}) =>
    library.saveItem(() => ({
      type: 'phrase',
      id,
      label: null,
      text: id,
      category: 'general',
      voiceId: null,
      favourite: true,
      ...fields,
    }))
  return {
    ...library,
    services,
    savePhrase,
    databaseFile: services.databaseProvider.library,
    getState: library.store.getState,
    getFavouriteIds: () =>
      library.store.getState().favourites.map(({ id }) => id),
    readOutbox: () =>
      library.runWrite(({ database }) =>
        database.executeQuery({ sql: 'SELECT * FROM sync_outbox' })
      ),
  }
}

afterEach(() => jest.restoreAllMocks())

describe('storage', () => {
  it('reads back every item, over several pages', async () => {
    const library = await loadLibrary()
    await Promise.all(
      Array.from({ length: 600 }, (_, index) =>
        library.savePhrase(`id-${index}`, { favourite: index < 3 })
      )
    )

    const reloadedLibrary = await loadLibrary(library.services)

    expect(reloadedLibrary.getState().phrases).toEqual(
      library.getState().phrases
    )
  })

  it('queues a saved item for sync', async () => {
    const library = await loadLibrary()

    const { updatedAt } = await library.savePhrase('a')

    expect(await library.readOutbox()).toMatchObject([
      { recordId: 'a', updatedAt },
    ])
  })

  it('shows nothing of a save that failed', async () => {
    const library = await loadLibrary()
    library.databaseFile.failNextCall('executeBatch')

    await expect(library.savePhrase('a')).rejects.toThrow()

    expect(library.getState().phrases).toEqual([])
  })

  it('erases the text of a deleted phrase from the file', async () => {
    const library = await loadLibrary()
    await library.savePhrase('a', { text: 'Confidential diagnosis' })

    await library.deleteItem('a')

    expect(
      Buffer.from(library.databaseFile.getFileBytes()).includes('Confidential')
    ).toBe(false)
  })

  it('advances updatedAt when the clock has been set back', async () => {
    const library = await loadLibrary()
    const original = await library.savePhrase('a')
    jest.spyOn(Date, 'now').mockReturnValue(0)

    const edited = await library.savePhrase('a')

    expect(Date.parse(edited.updatedAt)).toBe(
      Date.parse(original.updatedAt) + 1
    )
  })

  it('has all items after a retry of a failed open', async () => {
    const { services, savePhrase, databaseFile } = await loadLibrary()
    await savePhrase('a')
    databaseFile.failNextCall('openDatabase')
    const library = await loadLibrary(services)
    expect(library.getState().status).toBe('error')

    await library.loadItems()

    expect(library.getState()).toMatchObject({
      status: 'ready',
      phrases: [{ id: 'a' }],
    })
  })
})

describe('favourites', () => {
  async function loadFavourites() {
    const library = await loadLibrary()
    for (const id of ['a', 'b', 'c']) await library.savePhrase(id)
    return library
  }

  it('keep their order when one is edited', async () => {
    const library = await loadFavourites()

    await library.savePhrase('a', { text: 'Edited' })

    expect(library.getFavouriteIds()).toEqual(['a', 'b', 'c'])
  })

  it('gain a new one at the end', async () => {
    const library = await loadFavourites()
    await library.setFavourite('a', false)

    await library.setFavourite('a', true)

    expect(library.getFavouriteIds()).toEqual(['b', 'c', 'a'])
  })

  it.each([
    ['b', 'earlier', ['b', 'a', 'c']],
    ['b', 'later', ['a', 'c', 'b']],
    ['a', 'earlier', ['a', 'b', 'c']],
  ])('move %s %s', async (id, direction, expectedIds) => {
    const library = await loadFavourites()

    await library.moveFavourite(id, direction)

    expect(library.getFavouriteIds()).toEqual(expectedIds)
  })
})
