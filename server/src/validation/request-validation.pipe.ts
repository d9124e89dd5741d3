import { Injectable, StandardSchemaValidationPipe } from '@nestjs/common'
import { ApiException } from '../errors/api.exception.js'
import { formatIssues } from './format-issues.js'

@Injectable()
export class RequestValidationPipe extends StandardSchemaValidationPipe {
  constructor() {
    super({
      exceptionFactory: (issues) =>
        new ApiException('invalid_request', formatIssues(issues)),
    })
  }
}
