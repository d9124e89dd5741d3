import { createContext } from 'react'
import type { Emitter } from '@/utils/subscriptions'

/** An event closes every open modal, without running any of its actions. */
export const ModalDismissalContext = createContext<Emitter<void> | null>(null)
