import { pipeline } from 'node:stream/promises'
import {
  Controller,
  Get,
  Head,
  HttpCode,
  HttpStatus,
  Param,
  Put,
  Res,
  UsePipes,
} from '@nestjs/common'
import {
  ApiBody,
  ApiConsumes,
  ApiNoContentResponse,
  ApiOkResponse,
  ApiOperation,
} from '@nestjs/swagger'
import type { Response } from 'express'
import { z } from 'zod'
import { ApiAccountPrecondition } from '../accounts/api-account-precondition.decorator.js'
import { ApiAuthenticated } from '../auth/api-authenticated.decorator.js'
import { type Caller, CurrentCaller } from '../auth/caller.decorator.js'
import { ApiErrorResponses } from '../errors/api-error-responses.decorator.js'
import { recordIdSchema } from '../records/record.schemas.js'
import { RequestValidationPipe } from '../validation/request-validation.pipe.js'
import {
  BINARY_CONTENT_TYPE,
  type BinaryBody,
  StreamedBody,
} from './binary-body.decorator.js'
import { DownloadService } from './download.service.js'
import type { Media } from './upload.entity.js'
import { UploadService } from './upload.service.js'

const paramsSchema = z.object({
  id: recordIdSchema.describe('The id of the recording.'),
})
type MediaParams = z.infer<typeof paramsSchema>

const BINARY_SCHEMA = { type: 'string', format: 'binary' }
const MEDIA_HEADERS = {
  'Content-Length': { schema: { type: 'integer' } },
  ETag: {
    description: 'The SHA-256 of the audio, as quoted hexadecimal.',
    schema: { type: 'string' },
  },
}

@Controller('media')
@ApiAuthenticated()
@UsePipes(RequestValidationPipe)
export class MediaController {
  constructor(
    private readonly uploadService: UploadService,
    private readonly downloadService: DownloadService
  ) {}

  @Put(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: 'Store the audio of a recording' })
  @ApiAccountPrecondition()
  @ApiConsumes(BINARY_CONTENT_TYPE)
  @ApiBody({ schema: BINARY_SCHEMA })
  @ApiNoContentResponse({ description: 'The audio is stored.' })
  @ApiErrorResponses(
    'invalid_request',
    'account_deleted',
    'media_too_large',
    'storage_limit_exceeded',
    'unsupported_content_type'
  )
  uploadMedia(
    @CurrentCaller() caller: Caller,
    @Param({ schema: paramsSchema }) { id }: MediaParams,
    @StreamedBody() body: BinaryBody
  ): Promise<void> {
    return this.uploadService.uploadMedia(caller, id, body)
  }

  // Declared before the GET route, which Express would otherwise use for HEAD.
  @Head(':id')
  @ApiOperation({ summary: 'Check whether the audio of a recording is stored' })
  @ApiOkResponse({
    description: 'The audio is stored.',
    headers: MEDIA_HEADERS,
  })
  @ApiErrorResponses('invalid_request', 'media_not_found')
  async checkMedia(
    @CurrentCaller() caller: Caller,
    @Param({ schema: paramsSchema }) { id }: MediaParams,
    @Res() response: Response
  ): Promise<void> {
    setMediaHeaders(response, await this.downloadService.getMedia(caller, id))
    response.end()
  }

  @Get(':id')
  @ApiOperation({ summary: 'Download the audio of a recording' })
  @ApiOkResponse({
    description: 'The audio bytes.',
    headers: MEDIA_HEADERS,
    content: { [BINARY_CONTENT_TYPE]: { schema: BINARY_SCHEMA } },
  })
  @ApiErrorResponses('invalid_request', 'media_not_found')
  async downloadMedia(
    @CurrentCaller() caller: Caller,
    @Param({ schema: paramsSchema }) { id }: MediaParams,
    @Res() response: Response
  ): Promise<void> {
    const media = await this.downloadService.getMedia(caller, id)
    setMediaHeaders(response, media)
    // A failed read closes the connection. StreamableFile would answer 400, which no client retries.
    await pipeline(this.downloadService.readChunks(media), response)
  }
}

function setMediaHeaders(response: Response, media: Media): void {
  response.set({
    'Content-Type': BINARY_CONTENT_TYPE,
    'Content-Length': media.byteLength,
    ETag: `"${media.sha256}"`,
  })
}
