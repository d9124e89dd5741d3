import { Controller, Get } from '@nestjs/common'
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger'
import { HealthCheckService, TypeOrmHealthIndicator } from '@nestjs/terminus'
import { z } from 'zod'
import { Public } from '../auth/public.decorator.js'
import { ApiErrorResponses } from '../errors/api-error-responses.decorator.js'

const PING_TIMEOUT_MS = 3000

const healthResponseSchema = z
  .object({ status: z.literal('ok') })
  .meta({ id: 'HealthResponse' })

@Controller('health')
@Public()
export class HealthController {
  constructor(
    private readonly healthCheckService: HealthCheckService,
    private readonly databaseIndicator: TypeOrmHealthIndicator
  ) {}

  @Get()
  @ApiOperation({ summary: 'Check the server and its database' })
  @ApiOkResponse({
    description: 'The database answers.',
    standardSchema: healthResponseSchema,
  })
  @ApiErrorResponses('database_unavailable')
  async checkHealth(): Promise<z.infer<typeof healthResponseSchema>> {
    await this.healthCheckService.check([
      () =>
        this.databaseIndicator.pingCheck('database', {
          timeout: PING_TIMEOUT_MS,
        }),
    ])
    return { status: 'ok' }
  }
}
