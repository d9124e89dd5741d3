import { applyDecorators } from '@nestjs/common'
import { ApiSecurity } from '@nestjs/swagger'
import { ApiErrorResponses } from '../errors/api-error-responses.decorator.js'

/** Documents the two required headers and the errors that all authenticated routes share. */
export function ApiAuthenticated(): ClassDecorator {
  return applyDecorators(
    ApiSecurity({ syncKey: [], installId: [] }),
    ApiErrorResponses(
      'unauthorized',
      'rate_limit_exceeded',
      'internal_error',
      'database_unavailable'
    )
  )
}
