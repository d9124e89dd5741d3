import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Post,
  Query,
  UseInterceptors,
} from '@nestjs/common'
import {
  ApiNoContentResponse,
  ApiOkResponse,
  ApiOperation,
} from '@nestjs/swagger'
import { AccountsService } from '../accounts/accounts.service.js'
import { ApiAccountPrecondition } from '../accounts/api-account-precondition.decorator.js'
import { ApiAuthenticated } from '../auth/api-authenticated.decorator.js'
import { type Caller, CurrentCaller } from '../auth/caller.decorator.js'
import { ApiErrorResponses } from '../errors/api-error-responses.decorator.js'
import { JsonBodyInterceptor } from '../validation/json-body.interceptor.js'
import { RequestValidationPipe } from '../validation/request-validation.pipe.js'
import { PullService } from './pull.service.js'
import { PushRequestPipe } from './push-request.pipe.js'
import { PushService } from './push.service.js'
import {
  type PullQuery,
  pullQuerySchema,
  type PullResponse,
  pullResponseSchema,
  type PushRequest,
  pushRequestSchema,
  type PushResponse,
  pushResponseSchema,
} from './sync.schemas.js'

@Controller('sync')
@ApiAuthenticated()
export class SyncController {
  constructor(
    private readonly pullService: PullService,
    private readonly pushService: PushService,
    private readonly accountsService: AccountsService
  ) {}

  @Get()
  @ApiOperation({ summary: 'Read the changes after a cursor' })
  @ApiAccountPrecondition()
  @ApiOkResponse({
    description: 'One page, oldest change first.',
    standardSchema: pullResponseSchema,
  })
  @ApiErrorResponses('invalid_request', 'account_deleted')
  pullChanges(
    @CurrentCaller() caller: Caller,
    @Query({ schema: pullQuerySchema, pipes: [RequestValidationPipe] })
    query: PullQuery
  ): Promise<PullResponse> {
    return this.pullService.pullChanges(caller, query.since)
  }

  @Post()
  @HttpCode(HttpStatus.OK)
  @UseInterceptors(JsonBodyInterceptor)
  @ApiOperation({ summary: 'Store a batch of changes atomically' })
  @ApiAccountPrecondition()
  @ApiOkResponse({
    description: 'Every change is stored or listed as a conflict.',
    standardSchema: pushResponseSchema,
  })
  @ApiErrorResponses(
    'invalid_request',
    'invalid_record',
    'account_deleted',
    'request_too_large',
    'record_limit_exceeded',
    'unsupported_content_type'
  )
  pushChanges(
    @CurrentCaller() caller: Caller,
    @Body({ schema: pushRequestSchema, pipes: [PushRequestPipe] })
    request: PushRequest
  ): Promise<PushResponse> {
    return this.pushService.pushChanges(caller, request)
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: 'Delete the account with its records and media' })
  @ApiNoContentResponse({ description: 'The account does not exist any more.' })
  deleteAccount(@CurrentCaller() caller: Caller): Promise<void> {
    return this.accountsService.deleteAccount(caller)
  }
}
