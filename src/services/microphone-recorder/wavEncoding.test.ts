import { encodeWavHeader, encodeWavSamples } from './wavEncoding'

it('clips samples instead of letting them overflow', () => {
  const bytes = encodeWavSamples(Float32Array.of(0, 0.5, 2, -2))
  expect([...new Int16Array(bytes.buffer)]).toEqual([0, 16383, 32767, -32767])
})

it('writes the chunk identifiers and sizes', () => {
  const header = Buffer.from(encodeWavHeader(1000))
  expect(header.toString('latin1')).toMatch(/^RIFF.{4}WAVEfmt .{20}data.{4}$/s)
  expect([header.readUInt32LE(4), header.readUInt32LE(40)]).toEqual([
    1036, 1000,
  ])
})
