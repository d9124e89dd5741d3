import { z } from 'zod'

const errorCodeSchema = z
  .enum([
    'invalid_request',
    'invalid_record',
    'unauthorized',
    'route_not_found',
    'media_not_found',
    'account_deleted',
    'request_too_large',
    'media_too_large',
    'record_limit_exceeded',
    'storage_limit_exceeded',
    'unsupported_content_type',
    'rate_limit_exceeded',
    'internal_error',
    'database_unavailable',
  ])
  .meta({ id: 'ErrorCode' })

export const errorResponseSchema = z
  .object({
    statusCode: z.int().min(400).max(599),
    code: errorCodeSchema,
    message: z
      .string()
      .describe('Names the field or limit. Never contains user content.'),
    recordIds: z
      .array(z.uuid())
      .optional()
      .describe(
        'With invalid_record and record_limit_exceeded: the records to leave out when the push is repeated.'
      ),
  })
  .meta({ id: 'ErrorResponse' })

export type ErrorCode = z.infer<typeof errorCodeSchema>
export type ErrorResponse = z.infer<typeof errorResponseSchema>
