import { detectAudioFormat } from './detectAudioFormat'

// The size field is 1 × 128 + 2 bytes.
const ID3_TAG = `ID3\x04\0\0\0\0\x01\x02${'\0'.repeat(130)}`

function detectFormat(content, metadata = {}) {
  const bytes = Buffer.from(content, 'latin1')
  return detectAudioFormat(
    { name: null, mimeType: null, ...metadata },
    async (offset, byteCount) => bytes.subarray(offset, offset + byteCount)
  )
}

it.each([
  ['an M4A brand', '\0\0\0\x1cftypM4A ', 'm4a'],
  ['a generic MP4 brand', '\0\0\0\x18ftypmp42', 'm4a'],
  ['a RIFF size with a line feed', 'RIFF\n\0\0\0WAVE', 'wav'],
  ['an MPEG-1 frame', '\xff\xfb\x90', 'mp3'],
  ['an MPEG-2.5 frame', '\xff\xe3\x18', 'mp3'],
  ['an ADTS frame', '\xff\xf1\x50', 'aac'],
  ['an MPEG frame after a tag', `${ID3_TAG}\xff\xfb\x90`, 'mp3'],
  ['an ADTS frame after a tag', `${ID3_TAG}\xff\xf9\x50`, 'aac'],
  ['UTF-16 text', '\xff\xfeH\0i\0', null],
])('identifies %s without metadata', async (_kind, content, expectedFormat) => {
  expect(await detectFormat(content)).toBe(expectedFormat)
})

it('prefers the content to a wrong name and type', async () => {
  const metadata = { name: 'memo.mp3', mimeType: 'audio/mpeg' }

  expect(await detectFormat('\0\0\0\x1cftypM4A ', metadata)).toBe('m4a')
})

it.each(['OggS', 'fLaC', `${ID3_TAG}fLaC`])(
  'rejects another format that is named .mp3 (%#)',
  async (content) => {
    expect(await detectFormat(content, { name: 'memo.mp3' })).toBeNull()
  }
)

it('rejects a video', async () => {
  const metadata = { name: 'clip.mp4', mimeType: 'video/mp4' }

  expect(await detectFormat('\0\0\0\x18ftypmp42', metadata)).toBeNull()
})

it.each([{ name: 'MEMO.MP3' }, { mimeType: 'audio/mpeg' }])(
  'uses %j when padding hides the signature',
  async (metadata) => {
    expect(await detectFormat('\0'.repeat(64), metadata)).toBe('mp3')
  }
)
