export type GreetingSlot = 'greeting' | 'goodbye'
