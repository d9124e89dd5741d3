import { getFinishedLength } from './getFinishedLength'

it.each([
  'I want. ',
  'Is it ready? ',
  'He said “stop.” ',
  'Ça va ? ',
  '你好。',
])('finishes %j at its last keystroke', (text) => {
  expect(getFinishedLength(text.slice(0, -1), text)).toBe(text.length)
})

it.each([
  'I want.',
  'Ask Dr. ',
  'Take 2.',
  '2. ',
  'At 9 a.m. ',
  'Well... ',
  'example.c',
])('does not finish %j', (text) => {
  expect(getFinishedLength(text.slice(0, -1), text)).toBe(0)
})

it('finishes at the double-space shortcut for a full stop', () => {
  expect(getFinishedLength('Hello ', 'Hello. ')).toBe('Hello. '.length)
})

it('excludes a swiped word that starts the next sentence', () => {
  expect(getFinishedLength('Hello.', 'Hello. How')).toBe('Hello. '.length)
})

it('ignores a backspace to the end of a sentence', () => {
  expect(getFinishedLength('Hello. H', 'Hello. ')).toBe(0)
})

it('ignores pasted text', () => {
  expect(getFinishedLength('', 'This is private. '.repeat(10))).toBe(0)
})

it('ignores a sentence that ended before the edit', () => {
  expect(getFinishedLength('Hello. Ho', 'Hello. How')).toBe(0)
})
