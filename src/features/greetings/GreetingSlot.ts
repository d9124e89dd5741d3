export const GREETING_SLOTS = ['greeting', 'goodbye'] as const
export type GreetingSlot = (typeof GREETING_SLOTS)[number]
