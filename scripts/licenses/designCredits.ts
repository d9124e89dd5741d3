import { readFileSync } from 'node:fs'
import { createSpdxCredit } from './createSpdxCredit'
import type { Credit } from './Credit'

export const DESIGN_CREDITS: Credit[] = [
  {
    name: 'Figtree',
    license: 'OFL-1.1',
    text: readFileSync('assets/fonts/OFL.txt', 'utf8'),
  },
  createSpdxCredit('Lucide', 'ISC', 'Copyright (c) Lucide Contributors'),
  createSpdxCredit(
    'Feather',
    'MIT',
    'Copyright (c) Cole Bemis. Some Lucide icons are derived from Feather.'
  ),
]
