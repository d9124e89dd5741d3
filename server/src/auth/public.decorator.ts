import { Reflector } from '@nestjs/core'

/** Exempts a controller from AuthGuard. */
export const Public = Reflector.createDecorator<void, boolean>({
  transform: () => true,
})
