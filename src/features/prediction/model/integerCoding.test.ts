import fc from 'fast-check'
import { createIntegerReader, encodeIntegers } from './integerCoding'

it('reads the integers that were encoded', () => {
  fc.assert(
    fc.property(fc.array(fc.nat()), (values) => {
      const readInteger = createIntegerReader(encodeIntegers(values))

      expect(values.map(() => readInteger())).toEqual(values)
    })
  )
})

it('uses no character that JSON escapes', () => {
  const text = encodeIntegers([...Array(2000).keys()])

  expect(JSON.stringify(text)).toBe(`"${text}"`)
})
