import { ApiHeader } from '@nestjs/swagger'

/** Documents the header that `AccountsService.findOrCreateAccount` checks. */
export function ApiAccountPrecondition(): MethodDecorator {
  return ApiHeader({
    name: 'X-Sync-Account-Id',
    required: false,
    description:
      'The syncAccountId of an earlier pull. If that account has been deleted, the request fails with account_deleted and stores nothing.',
    schema: { type: 'string', format: 'uuid' },
  })
}
