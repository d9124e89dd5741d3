import { createParamDecorator } from '@nestjs/common'
import type { Request } from 'express'
import { assertContentType } from '../validation/assert-content-type.js'

export const BINARY_CONTENT_TYPE = 'application/octet-stream'

export interface BinaryBody {
  /** Content-Length. Undefined with chunked transfer encoding. */
  declaredLength?: number
  stream: AsyncIterable<Buffer>
}

export const StreamedBody = createParamDecorator(
  (_data: unknown, context): BinaryBody => {
    const request = context.switchToHttp().getRequest<Request>()
    assertContentType(request, BINARY_CONTENT_TYPE)
    const contentLength = request.get('Content-Length')
    return {
      declaredLength: contentLength ? Number(contentLength) : undefined,
      // The socket must outlive a rejected upload to carry the error response.
      stream: request.iterator({ destroyOnReturn: false }),
    }
  }
)
